import express from 'express';
import supertest from 'supertest';
import { expect, it, vi } from 'vitest';
import { sendCsv } from '../../src/http/csv.js';

function downloadCsv(rows, log = {}) {
  const app = express().get('/', (request, response) => {
    Object.assign(request, { log });
    return sendCsv(response, { fileName: 'a.csv', columns: ['名前'], rows });
  });
  return supertest(app).get('/');
}

it('starts with a byte order mark and ends each row with CRLF', async () => {
  const response = await downloadCsv([['𠮷田']]);

  expect(response.text).toBe('\uFEFF名前\r\n𠮷田\r\n');
});

it('sends the header of a file without rows', async () => {
  const response = await downloadCsv([]);

  expect(response.text).toBe('\uFEFF名前\r\n');
});

it.each([
  ['=1+1', "'=1+1"],
  ['＝1+1', "'＝1+1"],
  ['+81', "'+81"],
  ['-A1', "'-A1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['09011110001', "'09011110001"],
  ['12345678901234567890', "'12345678901234567890"],
  ['a,"b"', '"a,""b"""'],
  ['a\n=1', '"a\n=1"'],
  [1200, '1200'],
])('writes the cell %j as %j', async (cell, expectedText) => {
  const response = await downloadCsv([[cell]]);

  expect(response.text.split('\r\n')[1]).toBe(expectedText);
});

it('aborts the download when reading the rows fails', async () => {
  const log = { error: vi.fn() };
  async function* generateRows() {
    yield ['first'];
    throw new Error('The connection was lost');
  }

  await expect(downloadCsv(generateRows(), log)).rejects.toThrow();

  expect(log.error).toHaveBeenCalledOnce();
});
