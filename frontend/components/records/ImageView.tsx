import {useState, type ReactElement} from 'react';
import {Image, ScrollView} from 'react-native';

interface ImageViewProps {
  uri: string;
  label: string;
  zoom: number;
  onError: () => void;
}

/** Fills its parent with an image, which scrolls in both directions once it is zoomed. */
export default function ImageView({
  uri,
  label,
  zoom,
  onError,
}: ImageViewProps): ReactElement {
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  return (
    <ScrollView
      tabIndex={0}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      <ScrollView tabIndex={0} horizontal nestedScrollEnabled>
        <Image
          accessible
          aria-label={label}
          source={{uri}}
          resizeMode="contain"
          onError={onError}
          style={{width: width * zoom, height: height * zoom}}
        />
      </ScrollView>
    </ScrollView>
  );
}
