import { describe, expect, it, vi } from 'vitest';
import { createAutosaver } from './createAutosaver';

describe('createAutosaver', () => {
  it('stores all changes made during a slow write with one more write', async () => {
    let text = 'a';
    let finishWrite = () => {};
    const writtenTexts: string[] = [];
    const slowWrite = new Promise<void>(resolve => (finishWrite = resolve));
    const autosaver = createAutosaver(() => {
      writtenTexts.push(text);
      return slowWrite;
    }, false);

    autosaver.requestSave();
    await vi.waitFor(() => expect(writtenTexts).toEqual(['a']));
    for (text of ['ab', 'abc']) autosaver.requestSave();
    const lastSave = autosaver.saveDraft();
    expect(autosaver.getState()).toEqual({ status: 'untouched' });

    finishWrite();
    await lastSave;
    expect(writtenTexts).toEqual(['a', 'abc']);
    expect(autosaver.getState()).toEqual({ status: 'saved' });
  });

  it('reports a failed write until a later one succeeds', async () => {
    const error = new Error('disk is full');
    const autosaver = createAutosaver(vi.fn().mockRejectedValueOnce(error), true);
    await expect(autosaver.saveDraft()).rejects.toBe(error);
    expect(autosaver.getState()).toEqual({ status: 'failed', error });
    expect(autosaver.hasUnsavedChanges()).toBe(true);

    await autosaver.saveDraft();
    expect(autosaver.hasUnsavedChanges()).toBe(false);
  });

  it('skips writes while stopped, and writes when resumed', async () => {
    const writeDraft = vi.fn();
    const autosaver = createAutosaver(writeDraft, true);
    const queuedSave = autosaver.saveDraft();
    autosaver.stop();
    await queuedSave;
    expect(writeDraft).not.toHaveBeenCalled();

    autosaver.resume();
    await vi.waitFor(() => expect(writeDraft).toHaveBeenCalledOnce());
  });
});
