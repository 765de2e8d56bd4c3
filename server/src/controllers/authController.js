import { exchangeCodeForToken, issueSignInCode, revokeToken } from '../services/authService.js';
import { normalizeEmail } from '../utils/normalizeEmail.js';

export function createAuthController({ pool, mailer }) {
  return {
    async createCode(request, response) {
      await issueSignInCode(pool, mailer, normalizeEmail(request.body.email));
      response.status(204).end();
    },

    async createToken(request, response) {
      const { email, code } = request.body;
      response.status(201).json(await exchangeCodeForToken(pool, normalizeEmail(email), code));
    },

    async deleteCurrentToken(request, response) {
      await revokeToken(pool, request.auth.token);
      response.status(204).end();
    },
  };
}
