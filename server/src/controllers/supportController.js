export function createSupportController({ mailer }) {
  return {
    async createSupportRequest(request, response) {
      await mailer.sendSupportMessage(request.body);
      response.status(204).end();
    },
  };
}
