import { config } from 'zod';

// The Content Security Policy forbids eval, which zod attempts when it creates an object schema.
// This module must therefore be evaluated before @aftermark/domain.
config({ jitless: true });
