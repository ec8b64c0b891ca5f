import type {Person} from '../accounts.ts';

export const demoLeader: Person = {email: 'leader@example.com', displayName: 'Jordan Okafor'};
export const demoMember: Person = {email: 'member@example.com', displayName: 'Maya Rivera'};

export const otherDemoMembers: Person[] = [
  {email: 'noor@example.com', displayName: 'Noor Haddad'},
  {email: 'felix@example.com', displayName: 'Felix Brandt'},
  {email: 'ines@example.com', displayName: 'Inês Carvalho'},
];
