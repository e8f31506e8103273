import demoAccounts from '../demo_data/accounts.json';
import {getDataPaths} from './paths';
import {getStackUrls, type StackOptions} from './StackOptions';

const LABEL_WIDTH = 18;

function formatRows(rows: string[][]): string {
  return rows.map(([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`).join('\n');
}

/** Lists the addresses of a running stack and the demo logins. */
export function formatSummary(options: StackOptions): string {
  const urls = getStackUrls(options, options.lanAddress);
  const addressRows = [
    ['App preview', urls.preview],
    ['API', urls.api],
    ['Mock platform', urls.platform],
    ...(options.includeMetro ? [['Metro', urls.metro]] : []),
    ['Sent mail', getDataPaths(options.dataDirectory).mail],
  ];
  return [
    'Outgate is running.',
    formatRows(addressRows),
    `Sign in with the password ${demoAccounts.password}. Each browser tab is a separate phone.`,
    formatRows(Object.entries(demoAccounts.logins)),
    'Press Ctrl-C to stop.',
  ].join('\n\n');
}
