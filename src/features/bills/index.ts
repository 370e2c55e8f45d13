export { HeroBalanceCard } from './balance/HeroBalanceCard';
export { useOpenInvoices } from './queries';
