import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { describeCount } from '../albums/describe-album';
import { CATEGORY_ICONS } from './category-icons';
import { GridScreen } from './GridScreen';
import { useCategoryAssets, useCategoryList } from './queries';

export function CategoryScreen({ route }: RootScreenProps<'Category'>) {
  const { t } = useTranslation();
  const { category } = route.params;
  const paged = useCategoryAssets(category);
  const listed = useCategoryList().data?.categories.find((each) => each.category === category);
  const count = paged.query.hasNextPage ? listed?.count : paged.assets.length;
  return (
    <GridScreen
      title={t(`rediscover.category.${category}.title`)}
      summary={count ? describeCount(count) : null}
      paged={paged}
      empty={{
        icon: CATEGORY_ICONS[category],
        title: t(`rediscover.category.${category}.none`),
        message: t(`rediscover.category.${category}.howTo`),
      }}
    />
  );
}
