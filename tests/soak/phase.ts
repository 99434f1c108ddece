import { setTimeout } from 'node:timers/promises';
import { Api } from '../support/api';
import { sandboxAt } from '../support/sandbox';
import { Client } from './client';
import type { Deployment } from './deployments';
import type { Dice } from './dice';
import { Journal, type Entry } from './journal';
import { townLife } from './load';
import { count, Tally } from './tally';
import { foundTown } from './town';
import { verify } from './verify';

export interface Plan {
  operations: number;
  kills: number;
  clients: number;
}

const kindsOfOperation = 8;
const calmAtBankMs = 4_000;
const killsPerReport = 10;

function tallyOutcomes(entries: Entry[]): Map<string, Tally> {
  const byKind = new Map<string, Tally>();
  for (const { intent, verdict } of entries) {
    const tally = byKind.get(intent.kind) ?? new Tally();
    byKind.set(intent.kind, tally);
    if (verdict.state === 'booked') tally.add(verdict.status);
    else tally.add(verdict.state === 'refused' ? verdict.code : verdict.state);
  }
  return byKind;
}

/** Loads a deployment while striking it, lets it come to rest, and checks it. */
export async function runPhase(deployment: Deployment, plan: Plan, dice: Dice) {
  const { servers, proxies } = deployment;
  const town = await foundTown(sandboxAt(servers.urls()[0]), plan.operations);
  const journal = new Journal();
  const client = new Client(new Api(proxies.clients.url), journal);
  const act = townLife(town, client, journal);

  // The load outlasts the last kill, so that none falls on an idle server.
  let kills = 0;
  const isOver = () => kills === plan.kills && journal.entries.length >= plan.operations;

  async function live(ownDice: Dice) {
    while (!isOver()) await act(ownDice);
  }
  async function strike() {
    const gap = plan.operations / (plan.kills + 1);
    for (; kills < plan.kills; kills++) {
      while (journal.entries.length < gap * (kills + 1)) await setTimeout(10);
      await deployment.strike(kills + 1);
      if ((kills + 1) % killsPerReport === 0) {
        console.error(`  … ${count(journal.entries.length)} operations, ${kills + 1} kills`);
      }
    }
  }
  async function upsetBank() {
    while (!isOver()) await deployment.upsetBank().then(() => setTimeout(calmAtBankMs));
  }

  const lives = Array.from({ length: plan.clients }, (_, n) => live(dice.for(`client ${n}`)));
  await Promise.all([...lives, strike(), upsetBank()]);
  await Promise.all(Object.values(proxies).map((proxy) => proxy.calm()));
  const figures = await verify(new Api(servers.urls()[0]), town, journal);

  const outcomes = tallyOutcomes(journal.entries);
  const succeeded = [...outcomes.values()].filter(
    (tally) => tally.of('completed') + tally.of('reversed'),
  );
  if (succeeded.length < kindsOfOperation)
    journal.problems.push('Some kind of operation never succeeded');

  return {
    problems: journal.problems,
    summary: [
      `${count(journal.entries.length)} operations by ${count(town.members.length)} members and ` +
        `${town.stores.length} stores; every id read back, ${count(figures)} totals compared`,
      `blows: ${servers.blows}`,
      ...Object.entries(proxies).map(([name, { faults }]) => `network, ${name}: ${faults}`),
      `unknown outcomes: ${client.troubles}`,
      ...[...outcomes].map(([kind, tally]) => `${kind}: ${tally}`).sort(),
    ],
  };
}
