import {randomBytes, randomUUID} from 'node:crypto';

import {expect, type APIRequestContext} from '@playwright/test';

import type {User} from '@core/api/generated';

import {readStackUrls} from './stackUrls';
import type {Credentials} from './UserClient';

export interface TestUser
  extends Credentials, Pick<User, 'id' | 'displayName' | 'role' | 'active'> {}

type UserFields = Partial<Omit<TestUser, 'id'>>;

/** Fields of the platform's load record. */
type LoadFields = Record<string, unknown>;

const CUSTOMER = {id: 'C1', name: 'Bluefin Foods', email: 'logistics@bluefin.example'};

const DEFAULT_LOAD = {
  id: 'L1',
  reference: 'DR-1001',
  container: 'MSKU1234565',
  lane: 'Newark-Edison',
  customerId: CUSTOMER.id,
  status: 'moving',
  atRisk: false,
  eta: null,
};

function buildUser(displayName: string, role: User['role']): TestUser {
  const id = `user-${randomBytes(6).toString('hex')}`;
  const email = `${id}@carrier.example`;
  return {id, email, password: randomUUID(), displayName, role, active: true};
}

/** An org on the mock platform. Each method resolves once the server has stored the change. */
export class TestOrg {
  readonly id = randomUUID();
  readonly name = 'Test Drayage';
  readonly customer = CUSTOMER;
  readonly admin = buildUser('Tom Novak', 'admin');
  readonly billing = buildUser('Aisha Bello', 'billing');
  readonly customerService = buildUser('Sofia Reyes', 'customer_service');
  readonly dispatcher = buildUser('Maria Chen', 'dispatcher');
  readonly driver = buildUser('Luis Ortega', 'driver');

  private constructor(private readonly http: APIRequestContext) {}

  static async create(http: APIRequestContext): Promise<TestOrg> {
    const org = new TestOrg(http);
    await org.putRecord('', {
      name: org.name,
      users: [org.admin, org.billing, org.customerService, org.dispatcher, org.driver],
      customers: [org.customer],
    });
    return org;
  }

  async createUser(fields: UserFields = {}): Promise<TestUser> {
    const user = {...buildUser('Darnell Price', 'driver'), ...fields};
    await this.updateUser(user.id, user);
    return user;
  }

  updateUser(userId: string, fields: UserFields): Promise<void> {
    return this.putRecord(`/users/${userId}`, fields);
  }

  async createLoad(fields: LoadFields = {}): Promise<typeof DEFAULT_LOAD> {
    const load = {...DEFAULT_LOAD, ...fields};
    await this.updateLoad(load.id, load);
    return load;
  }

  updateLoad(loadId: string, fields: LoadFields): Promise<void> {
    return this.putRecord(`/loads/${loadId}`, fields);
  }

  /** `path` is relative to /dev/orgs/{id}. */
  async putRecord(path: string, data: object): Promise<void> {
    const url = `${readStackUrls().platform}/dev/orgs/${this.id}${path}`;
    const response = await this.http.put(url, {data});
    expect(response.status(), `PUT ${url}: ${await response.text()}`).toBe(200);
  }
}
