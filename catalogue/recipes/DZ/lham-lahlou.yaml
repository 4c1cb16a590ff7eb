title: {fr: Lham lahlou, en: Lham lahlou}
aliases: [tajine lahlou, tadjine el hlou, marqa hlouwa, لحم لحلو, طاجين لحلو]
summary:
  fr: Agneau et fruits secs confits dans un sirop à la fleur d’oranger, servis en fin de repas pour que le ramadan commence en douceur.
  en: Lamb and dried fruit in orange blossom syrup, served at the end of the meal so that Ramadan begins sweetly.
type: main
servings: 6
minutes: 115
festive: true
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Lham lahlou, en: Lham lahlou}, alternatives: [dz-kesra-nature, dz-baguette]}
art: {vessel: plate, plating: pool, sauce: clear caramel, toppings: [date black, meat, fruit_cubes orange, almond], finish: syrup}
ingredients:
  - 800 g lamb_shoulder | en morceaux | in pieces
  - 250 g prunes
  - 150 g dried_apricots
  - 60 g raisins
  - 120 g sugar
  - 1 tbsp smen
  - 2 cinnamon_stick
  - 4 tbsp orange_blossom_water
  - 40 g almonds optional | grillées | toasted
  - 800 ml water
  - 1 pinch salt
  - 360 g round_bread for_starch
steps:
  - fr: Faites raidir l’agneau 10 min à feu doux dans le smen avec la cannelle et le sel. Versez l’eau, couvrez et cuisez 1 h 10, jusqu’à ce qu’il cède sous la fourchette.
    en: Seal the lamb in the smen over low heat for 10 min with the cinnamon and salt. Pour in the water, cover and cook for 1 h 10, until it yields to a fork.
  - fr: Pendant ce temps, faites gonfler pruneaux, abricots et raisins secs 15 min à la vapeur.
    en: Meanwhile, plump the prunes, apricots and raisins in a steamer for 15 min.
  - fr: Ajoutez le sucre et les fruits à la viande tendre, puis laissez confire 25 min à découvert, à tout petit feu.
    en: Add the sugar and fruit to the tender meat, then let it candy, uncovered, on the lowest heat for 25 min.
  - fr: Quand le jus nappe la cuillère, versez l’eau de fleur d’oranger. Parsemez d’amandes.
    en: When the juices coat a spoon, pour in the orange blossom water. Scatter with the almonds.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
