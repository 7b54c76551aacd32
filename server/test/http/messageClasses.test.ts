import { createServer } from 'node:http';
import express from 'express';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createMessageClasses } from '../../src/http/messageClasses.js';

describe('createMessageClasses', () => {
  it('constructs messages whose prototypes Express does not change', async () => {
    const app = express();
    const server = createServer(createMessageClasses(app), app);
    let prototypes;
    server.prependListener('request', (request, response) => {
      prototypes = [request, response].map(Object.getPrototypeOf);
    });

    await supertest(server).get('/');

    expect(prototypes[0]).toBe(app.request);
    expect(prototypes[1]).toBe(app.response);
  });

  it("keeps the app's settings in effect", async () => {
    const app = express()
      .set('trust proxy', 1)
      .get('/', (request, response) => response.send(request.ip));
    const server = createServer(createMessageClasses(app), app);

    const { text } = await supertest(server)
      .get('/')
      .set('X-Forwarded-For', '203.0.113.7');

    expect(text).toBe('203.0.113.7');
  });
});
