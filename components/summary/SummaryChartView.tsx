import { useState } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { FONTS } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';

import { renderChartSvg, SUMMARY_CHART_HEIGHT } from './summaryChartSvg';
import type { SummaryChart } from './summarySections';

export function SummaryChartView({ chart }: { chart: SummaryChart }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);

  return (
    <View
      aria-hidden
      style={{ height: SUMMARY_CHART_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <SvgXml
          xml={renderChartSvg(chart, { width, colors, fontFamily: FONTS.regular })}
          width={width}
          height={SUMMARY_CHART_HEIGHT}
        />
      )}
    </View>
  );
}
