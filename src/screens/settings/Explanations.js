import { Row, Sheet, useT } from '../../components';

/**
 * A sheet with one explained item for each key of `icons`.
 * @param {{ topic: 'permissions' | 'collected', icons: Record<string, import('../../components/Icon').IconName>,
 *   title?: string, note?: string }} props
 */
export function Explanations({ topic, icons, ...sheet }) {
  const t = useT();
  return (
    <Sheet {...sheet}>
      {Object.entries(icons).map(([item, icon]) => (
        <Row
          key={item}
          icon={icon}
          title={t(`settings.${topic}.${item}`)}
          detail={t(`settings.${topic}.${item}Help`)}
        />
      ))}
    </Sheet>
  );
}
