import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Rocket from 'lucide-react-native/icons/rocket';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import type {IconAppearance} from '../../components/IconTile';
import type {CategoryIcon} from '../../services/generated/api';

export const categoryAppearances: Record<CategoryIcon, IconAppearance & {label: string}> = {
  sparkles: {label: 'Sparkles', icon: Sparkles, tone: 'info'},
  question: {label: 'Question mark', icon: CircleQuestionMark, tone: 'warning'},
  tag: {label: 'Price tag', icon: Tag, tone: 'success'},
  clock: {label: 'Clock', icon: Clock, tone: 'accent'},
  rocket: {label: 'Rocket', icon: Rocket, tone: 'danger'},
  message: {label: 'Speech bubble', icon: MessageCircle, tone: 'info'},
  heart: {label: 'Heart', icon: Heart, tone: 'danger'},
  star: {label: 'Star', icon: Star, tone: 'warning'},
  gift: {label: 'Gift', icon: Gift, tone: 'accent'},
  people: {label: 'People', icon: Users, tone: 'success'},
  calendar: {label: 'Calendar', icon: Calendar, tone: 'info'},
  book: {label: 'Book', icon: BookOpen, tone: 'success'},
};
