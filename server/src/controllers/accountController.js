import { deleteAccount } from '../repositories/accountRepository.js';

export function createAccountController({ pool }) {
  return {
    async deleteCurrentAccount(request, response) {
      await deleteAccount(pool, request.auth.accountId);
      response.status(204).end();
    },
  };
}
