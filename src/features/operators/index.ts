export {ActionStatusPill} from './components/ActionStatusPill';
export {OperatorActionCard} from './components/OperatorActionCard';
export {PromptChipList} from './components/PromptChipList';
