title: {fr: Tajine de poulet aux abricots, en: Chicken tagine with apricots}
aliases: [djaj bel mechmach, طاجين الدجاج بالمشماش]
summary:
  fr: Poulet au safran garni d’abricots secs confits et farcis de noix, pour un dîner d’invités.
  en: Saffron chicken topped with candied dried apricots stuffed with walnuts, for a dinner with guests.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
goes_with: [ma-zaalouk]
starch: {side: ma-pain-rond, dish: {fr: Tajine de poulet aux abricots, en: Chicken tagine with apricots}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: onion gold, toppings: [drumstick, date orange, almond brown]}
ingredients:
  - 900 g chicken | en morceaux | in pieces
  - 2 onion | râpés | grated
  - 180 g dried_apricots
  - 40 g walnuts optional
  - 1.5 tsp ground_ginger
  - 1 pinch saffron
  - 1 cinnamon_stick
  - 2 tbsp sugar
  - 30 g butter
  - 500 ml water
  - 320 g round_bread for_starch
  - salt
steps:
  - fr: Dans les deux tiers du beurre, laissez dorer le poulet 12 min avec les oignons, le gingembre, le safran et du sel.
    en: In two thirds of the butter, let the chicken turn golden for 12 min with the onions, ginger, saffron and salt.
  - fr: Ajoutez la moitié de l’eau et laissez cuire à couvert 45 min à feu doux ; piquée, la chair doit rendre un jus clair.
    en: Add half the water and cook, covered, for 45 min over low heat; when pierced, the juices should run clear.
  - fr: Pendant ce temps, pochez les abricots 20 min à découvert dans le reste d’eau et de beurre avec le sucre et la cannelle, jusqu’à obtenir un sirop épais.
    en: Meanwhile, poach the apricots, uncovered, for 20 min in the remaining water and butter with the sugar and cinnamon, down to a thick syrup.
  - fr: Glissez un morceau de noix dans chaque abricot et posez-les sur le poulet avec leur sirop.
    en: Slip a piece of walnut into each apricot and set them on the chicken with their syrup.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
