const { createProxyMiddleware } = require('http-proxy-middleware');

const { serveStaticFile } = require('./staticFiles');

const DEFAULT_API_URL = 'http://127.0.0.1:3000';

/** Closes the connection unanswered, which is what a phone sees of an unreachable server. */
function dropConnection(request) {
  request.socket.destroy();
}

function createPreviewMiddleware(metroMiddleware) {
  const proxyToServer = createProxyMiddleware({
    target: process.env.API_URL ?? DEFAULT_API_URL,
    pathRewrite: { '^/api': '' },
    on: { error: (error, request) => dropConnection(request) },
  });

  return function routeRequest(request, response, next) {
    const [urlPath] = request.url.split('?');
    if (urlPath.startsWith('/api/')) {
      proxyToServer(request, response, next);
    } else if (urlPath.startsWith('/unreachable-api/')) {
      dropConnection(request);
    } else {
      serveStaticFile(urlPath, response, error =>
        error ? next(error) : metroMiddleware(request, response, next),
      );
    }
  };
}

module.exports = { createPreviewMiddleware };
