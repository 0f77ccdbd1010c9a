import {
  DARK_PALETTE,
  DESIGNATION_COLORS,
  LIGHT_PALETTE,
  ROLE_LABELS,
  type FieldErrors,
  type Palette,
} from '@aftermark/domain';
import { Eta } from 'eta';
import type { Response } from 'express';
import type { Membership } from '../auth/accountQueries';
import { PASSWORD_HINT } from '../auth/passwords';
import { VIEWS_DIRECTORY } from '../paths';
import type { Invitation } from '../users/invitationQueries';

interface FormData {
  hiddenFields: Record<string, string>;
  fieldErrors?: FieldErrors;
}

/** The data of each template in server/views. */
export interface PageData {
  signIn: FormData & { email?: string; alert?: string };
  chooseOrganization: FormData & { memberships: Membership[] };
  invitation: FormData & Invitation;
  forgotPassword: FormData & { email?: string; signInUrl: string };
  resetLinkSent: { lifetime: string; signInUrl: string };
  resetPassword: FormData & { email: string };
  accountReady: {
    title: string;
    confirmation: string;
    email: string;
    canUseDashboard: boolean;
    appDownloadUrl?: string;
  };
  notice: { title: string; message: string; action?: { label: string; url: string } };
}

function toCssVariables(palette: Palette): string {
  const declarations = Object.entries(palette).map(
    ([name, color]) => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}:${color}`,
  );
  return `:root{${declarations.join(';')}}`;
}

const SHARED_DATA = {
  paletteCss: `${toCssVariables(LIGHT_PALETTE)}@media(prefers-color-scheme:dark){${toCssVariables(DARK_PALETTE)}}`,
  designationColors: DESIGNATION_COLORS,
  roleLabels: ROLE_LABELS,
  passwordHint: PASSWORD_HINT,
};

const templates = new Eta({ views: VIEWS_DIRECTORY, cache: true });

export function renderPage<Name extends keyof PageData>(
  response: Response,
  name: Name,
  data: PageData[Name],
): void {
  response.send(templates.render(name, { ...SHARED_DATA, ...data }));
}
