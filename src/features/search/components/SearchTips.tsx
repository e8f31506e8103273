import Calendar from 'lucide-react-native/icons/calendar';
import Container from 'lucide-react-native/icons/container';
import FileText from 'lucide-react-native/icons/file-text';
import Hash from 'lucide-react-native/icons/hash';
import User from 'lucide-react-native/icons/user';

import {IconTile} from '@shared/components/IconTile';
import {ListRow} from '@shared/components/ListRow';

import {RowSection} from './RowSection';

const FILTER_TIPS = [
  {prefix: 'from:', description: 'A teammate or an operator', icon: User},
  {prefix: 'in:', description: 'A channel or a DM', icon: Hash},
  {prefix: 'load:', description: 'A reference or a container', icon: Container},
  {prefix: 'kind:', description: 'POD, BOL, rate con or invoice', icon: FileText},
  {prefix: 'after:', description: 'A date. Also before: and on:', icon: Calendar},
];

const SYNTAX_TIPS = [
  {
    example: '4471',
    description: 'The last four digits find a container, even inside PDFs and photos',
  },
  {example: '"flat tire"', description: 'Quotes find the exact phrase'},
  {example: 'chassis -split', description: 'A minus leaves a word out'},
];

interface SearchTipsProps {
  onSelectPrefix: (prefix: string) => void;
}

export function SearchTips({onSelectPrefix}: SearchTipsProps) {
  return (
    <>
      <RowSection title="Narrow your search">
        {FILTER_TIPS.map(({prefix, description, icon}) => (
          <ListRow
            key={prefix}
            title={prefix}
            subtitle={description}
            maxLines={0}
            leading={<IconTile icon={icon} />}
            onPress={() => onSelectPrefix(prefix)}
          />
        ))}
      </RowSection>
      <RowSection title="Tips">
        {SYNTAX_TIPS.map(({example, description}) => (
          <ListRow key={example} title={example} subtitle={description} maxLines={0} />
        ))}
      </RowSection>
    </>
  );
}
