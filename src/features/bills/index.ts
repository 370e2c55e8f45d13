export { HeroBalanceCard } from './balance/HeroBalanceCard';
export { useBalance, useOpenInvoices } from './queries';
