import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import type {Message} from '@core/api/generated';

export type StoredMessage = Pick<
  Message,
  | 'id'
  | 'conversationId'
  | 'authorId'
  | 'authorKind'
  | 'body'
  | 'parentId'
  | 'replyCount'
  | 'revision'
  | 'sequence'
>;

const MESSAGE_QUERY = `
  SELECT id, conversation_id AS "conversationId", author_id AS "authorId",
    author_kind AS "authorKind", body, parent_id AS "parentId", reply_count AS "replyCount",
    revision, sequence
  FROM messages
  ORDER BY conversation_id, sequence`;

/** Reads PostgreSQL with psql, so that no server code is involved in the expected values. */
export class DatabaseReader {
  constructor(private readonly databaseUrl: string) {}

  listMessages(): Promise<StoredMessage[]> {
    return this.queryRows(MESSAGE_QUERY);
  }

  async hasJobs(): Promise<boolean> {
    return (await this.queryRows('SELECT id FROM jobs LIMIT 1')).length > 0;
  }

  async isReachable(): Promise<boolean> {
    const [result] = await Promise.allSettled([this.queryRows('SELECT 1')]);
    return result.status === 'fulfilled';
  }

  private async queryRows<Row>(query: string): Promise<Row[]> {
    const command = `SELECT coalesce(json_agg(result), '[]') FROM (${query}) AS result`;
    const {stdout} = await promisify(execFile)(
      'psql',
      ['--no-psqlrc', '--no-align', '--tuples-only', '--command', command, this.databaseUrl],
      {maxBuffer: Infinity},
    );
    return JSON.parse(stdout);
  }
}
