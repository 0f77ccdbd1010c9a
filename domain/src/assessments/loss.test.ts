import { describe, expect, it } from 'vitest';
import { LIMITS } from '../limits';
import { resolveLoss, type Loss, type LossInputs } from './loss';

function getLoss(overrides: Partial<LossInputs & Loss>) {
  return resolveLoss({
    damagePercent: 50,
    structureValue: 20_000_000,
    contentsValue: 4_000_000,
    designation: 'major',
    estimatedLoss: null,
    lossSource: null,
    ...overrides,
  });
}

describe('resolveLoss', () => {
  it.each<[Partial<LossInputs>, number]>([
    [{ designation: null }, 10_000_000],
    [{ designation: 'affected' }, 10_000_000],
    [{ designation: 'minor' }, 10_000_000],
    [{ designation: 'major' }, 12_000_000],
    [{ designation: 'destroyed' }, 12_000_000],
    [{ contentsValue: null }, 10_000_000],
    [{ structureValue: null }, 2_000_000],
    [{ damagePercent: 0 }, 0],
  ])('computes a blank loss with %j as %i cents', (inputs, estimatedLoss) => {
    expect(getLoss(inputs)).toEqual({ estimatedLoss, lossSource: 'computed' });
  });

  it('rounds each term to the cent before adding', () => {
    expect(getLoss({ structureValue: 1, contentsValue: 1 }).estimatedLoss).toBe(2);
    expect(getLoss({ structureValue: 1, contentsValue: 1, damagePercent: 49 }).estimatedLoss).toBe(
      0,
    );
  });

  it('is exact at the largest values', () => {
    const value = LIMITS.enteredMoneyCents;
    const loss = getLoss({ structureValue: value, contentsValue: value, damagePercent: 100 });
    expect(loss.estimatedLoss).toBe(20_000_000_000);
  });

  it.each<Partial<LossInputs & Loss>>([
    { damagePercent: null },
    { structureValue: null, contentsValue: null },
    { structureValue: null, designation: 'minor' },
    { damagePercent: null, estimatedLoss: 500, lossSource: 'computed' },
  ])('leaves the loss unknown with %j', inputs => {
    expect(getLoss(inputs)).toEqual({ estimatedLoss: null, lossSource: null });
  });

  it.each([0, 500])('keeps an entered loss of %i cents', estimatedLoss => {
    expect(getLoss({ estimatedLoss })).toEqual({ estimatedLoss, lossSource: 'entered' });
  });

  it('recomputes a computed loss from its inputs', () => {
    expect(getLoss({ estimatedLoss: 500, lossSource: 'computed' }).estimatedLoss).toBe(12_000_000);
  });
});
