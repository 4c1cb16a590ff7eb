title: {fr: Mich soudanais, en: Sudanese mish}
aliases: [مش]
summary:
  fr: Yaourt salé à la nigelle, au fenugrec et au piment, que l’on sauce au pain le matin.
  en: Salted yoghurt with nigella, fenugreek and chilli, wiped up with bread in the morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: sometimes
keeps: 3
advance:
  hours: 24
  fr: Ébouillantez le fenugrec, mêlez-le au yaourt avec la nigelle, l’ail et le piment, et laissez au réfrigérateur.
  en: Scald the fenugreek, stir it into the yoghurt with the nigella, garlic and chilli, and leave in the fridge.
art: {vessel: clay, plating: beside, base: loaf, sauce: creamy white, toppings: [chilli green]}
ingredients:
  - 500 g yoghurt
  - 1 tsp fenugreek | en graines | whole seeds
  - 2 tsp nigella
  - 1 clove garlic | pilée | crushed
  - 1 green_chilli optional | émincé | sliced
  - 80 g feta
  - 4 bread_roll
steps:
  - fr: Videz le liquide remonté à la surface du yaourt.
    en: Pour off any liquid that has risen on the yoghurt.
  - fr: Écrasez-y la feta, qui suffit à le saler.
    en: Mash in the feta, which is enough to season it.
  - fr: Servez froid, avec les petits pains tiédis 2 min.
    en: Serve cold, with the bread rolls warmed for 2 min.
