import {Fragment, useMemo, type ReactElement, type ReactNode} from 'react';
import {Text as NativeText, useWindowDimensions, View} from 'react-native';
import {createStyles, fonts, metrics, radius} from '../theme';
import {parseMarkdown, type MarkdownNode} from '../utils/markdown';
import {Divider} from './Card';
import {openUrl} from './openUrl';
import {Text} from './Text';

const OPENABLE_URL = /^(https?|mailto|tel):/i;
const MARKER_WIDTH = 18;

type Styles = ReturnType<typeof useStyles>;

function renderNodes(nodes: MarkdownNode[], styles: Styles): ReactNode {
  return nodes.map((node, index) => <Fragment key={index}>{renderNode(node, styles)}</Fragment>);
}

function ListMarker({text}: {text: string}): ReactElement {
  const styles = useStyles();
  const minWidth = MARKER_WIDTH * Math.min(useWindowDimensions().fontScale, metrics.maxFontScale);
  return (
    <Text variant="message" color="link" style={[styles.marker, {minWidth}]}>
      {text}
    </Text>
  );
}

function renderList({token, children}: MarkdownNode, styles: Styles): ReactElement {
  const firstNumber = Number(token.attrGet('start') ?? 1);
  return (
    <View role="list" style={styles.list}>
      {children.map((entry, index) => (
        <View key={index} role="listitem" style={styles.row}>
          <ListMarker text={token.tag === 'ol' ? `${firstNumber + index}.` : '•'} />
          <View style={styles.cell}>{renderNodes(entry.children, styles)}</View>
        </View>
      ))}
    </View>
  );
}

// Spans are React Native's own Text, which inherits the size and color of the enclosing block.
function renderNode(node: MarkdownNode, styles: Styles): ReactNode {
  const {token} = node;
  if (token.tag === 'ul' || token.tag === 'ol') {
    return renderList(node, styles);
  }
  const content = renderNodes(node.children, styles);
  switch (token.type) {
    case 'heading_open':
      return (
        <Text variant={token.tag <= 'h2' ? 'title' : 'heading'} role="heading">
          {content}
        </Text>
      );
    case 'paragraph_open':
      return <Text variant="message">{content}</Text>;
    case 'blockquote_open':
      return <View style={styles.quote}>{content}</View>;
    case 'fence':
    case 'code_block':
      return <Text style={styles.codeBlock}>{token.content.trimEnd()}</Text>;
    case 'hr':
      return <Divider />;
    case 'tr_open':
      return <View style={styles.row}>{content}</View>;
    case 'th_open':
    case 'td_open':
      return (
        <Text variant={token.tag === 'th' ? 'label' : 'body'} style={styles.cell}>
          {content}
        </Text>
      );
    case 'strong_open':
      return <NativeText style={styles.strong}>{content}</NativeText>;
    case 'em_open':
      return <NativeText style={styles.emphasis}>{content}</NativeText>;
    case 's_open':
      return <NativeText style={styles.strikethrough}>{content}</NativeText>;
    case 'code_inline':
      return <NativeText style={styles.code}>{token.content}</NativeText>;
    case 'link_open': {
      const url = String(token.attrGet('href'));
      return OPENABLE_URL.test(url) ? (
        <NativeText role="link" style={styles.link} onPress={() => openUrl(url)}>
          {content}
        </NativeText>
      ) : (
        content
      );
    }
    case 'softbreak':
    case 'hardbreak':
      return '\n';
    default:
      // An image is shown as its description, so that no third party is contacted.
      return node.children.length > 0 ? content : token.content || null;
  }
}

/** A guide's text. Raw HTML stays text. */
export function Markdown({source}: {source: string}): ReactElement {
  const styles = useStyles();
  const nodes = useMemo(() => parseMarkdown(source), [source]);
  return <View style={styles.document}>{renderNodes(nodes, styles)}</View>;
}

const useStyles = createStyles(colors => ({
  document: {gap: 12},
  list: {gap: 6},
  row: {flexDirection: 'row', gap: 8},
  cell: {flex: 1, gap: 6},
  marker: {flexShrink: 0, fontFamily: fonts.semiBold},
  quote: {gap: 12, paddingLeft: 14, borderLeftWidth: 3, borderLeftColor: colors.link},
  codeBlock: {padding: 12, borderRadius: radius.tile, backgroundColor: colors.surfaceMuted},
  code: {backgroundColor: colors.surfaceMuted},
  strong: {fontFamily: fonts.semiBold},
  emphasis: {fontFamily: fonts.medium, fontStyle: 'italic'},
  strikethrough: {textDecorationLine: 'line-through'},
  link: {color: colors.link, textDecorationLine: 'underline'},
}));
