import { buildStock } from './fixtures';
import { addAccountRoutes } from './routes/accounts';
import { addBookingRoutes } from './routes/bookings';
import { addInventoryRoutes } from './routes/inventory';
import { addMessagingRoutes } from './routes/messaging';
import { addStocktakeRoutes } from './routes/stocktakes';

/** An in-memory Tallybin server for Jest. `handleRequest` is an axios adapter. */
export class FakeServer {
  stock = buildStock();
  requests = [];
  handlers = new Map();

  constructor() {
    addAccountRoutes(this);
    addInventoryRoutes(this);
    addBookingRoutes(this);
    addMessagingRoutes(this);
    addStocktakeRoutes(this);
  }

  /**
   * Sets the handler of a route such as "GET /bins/:id/stock". It receives `{id, query, body,
   * headers}` and returns `{status = 200, body}`, or throws to drop the connection.
   * Returns a function that restores the previous handler.
   */
  setHandler(route, handler) {
    const previousHandler = this.handlers.get(route);
    this.handlers.set(route, request => handler(request, previousHandler));
    return () => this.handlers.set(route, previousHandler);
  }

  setError(route, status, code, message = code) {
    return this.setHandler(route, () => ({ status, body: { code, message } }));
  }

  listRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  handleRequest = async ({ method, url, params, data, headers, signal }) => {
    const { route, id } = this.matchRoute(`${method.toUpperCase()} ${url}`);
    const request = {
      route,
      id,
      query: params ?? {},
      body: data && JSON.parse(data),
      headers,
    };
    this.requests.push(request);
    const abortion = new Promise((_resolve, reject) =>
      signal.addEventListener('abort', reject),
    );
    const { status = 200, body } = await Promise.race([
      this.handlers.get(route)(request),
      abortion,
    ]);
    return { status, data: JSON.stringify(body), headers: {} };
  };

  matchRoute(requestLine) {
    for (const route of this.handlers.keys()) {
      const match = requestLine.match(`^${route.replace(':id', '([^/]+)')}$`);
      if (match) {
        return { route, id: match[1] && decodeURIComponent(match[1]) };
      }
    }
    throw new Error(`FakeServer has no handler for "${requestLine}".`);
  }
}
