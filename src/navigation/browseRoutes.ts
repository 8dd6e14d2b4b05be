import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { CategoryDetailScreen } from '../screens/categories/CategoryDetailScreen';
import { SearchScreen } from '../screens/categories/SearchScreen';
import { StudyListScreen } from '../screens/categories/StudyListScreen';

export const browseScreens = {
  CategoryDetail: CategoryDetailScreen,
  StudyList: StudyListScreen,
  Search: SearchScreen,
};

export const browseTabs = { Categories: CategoriesScreen };
