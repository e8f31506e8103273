import Sparkles from 'lucide-react-native/icons/sparkles';
import {useState} from 'react';

import type {Load} from '@core/api/generated';
import {selectAvailableOperators} from '@features/conversations';
import {useStartLoadThread} from '@features/operators';
import {Button} from '@shared/components/Button';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {AskOperatorSheet} from './AskOperatorSheet';

interface AskOperatorButtonProps {
  load: Load;
}

export function AskOperatorButton({load}: AskOperatorButtonProps) {
  const operators = useAppSelector(selectAvailableOperators);
  const {startThread, isStarting} = useStartLoadThread(load.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        label="Ask operator"
        icon={Sparkles}
        isBusy={isStarting}
        isDisabled={operators.length === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AskOperatorSheet
          load={load}
          operators={operators}
          onSubmit={startThread}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
