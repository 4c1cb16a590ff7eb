title: {fr: Tajine makfoul, en: Makfoul tagine}
aliases: [maqfoul, tajine aux oignons et tomates, طاجين مقفول]
summary:
  fr: Agneau enfermé sous des rondelles d’oignon et de tomate confites à la cannelle, un déjeuner de Marrakech.
  en: Lamb shut in under rounds of onion and tomato candied with cinnamon, a Marrakech lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 150
frequency: sometimes
keeps: 3
freezes: true
goes_with: [ma-zaalouk]
starch: {side: ma-pain-rond, dish: {fr: Tajine makfoul, en: Makfoul tagine}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: onion caramel, toppings: [tomato, onion, meat], finish: spice}
ingredients:
  - 750 g lamb
  - 5 onion | en rondelles épaisses | in thick rounds
  - 4 tomato | coupées en deux et épépinées | halved and seeded
  - 2 clove garlic | écrasé | crushed
  - 1 tsp ground_ginger
  - 1 pinch saffron
  - 1 tsp cinnamon
  - 1.5 tbsp sugar
  - 2 tbsp olive_oil
  - 200 ml water
  - 350 g round_bread for_starch
  - salt
steps:
  - fr: Mettez l’agneau dans le tajine avec l’huile, l’ail, le gingembre, le safran, du sel et l’eau. Cuisez 50 min à couvert, à feu doux.
    en: Put the lamb in the tagine with the oil, garlic, ginger, saffron, salt and water. Cook, covered, over low heat for 50 min.
  - fr: Recouvrez-le entièrement des rondelles d’oignon, sans les défaire, et coiffez-les des tomates. Saupoudrez de sucre et de cannelle.
    en: Cover it completely with the onion rounds, keeping them whole, and cap them with the tomatoes. Sprinkle with the sugar and cinnamon.
  - fr: Couvrez de nouveau et laissez cuire 1 h, en arrosant parfois le dessus avec le jus.
    en: Put the lid back on and cook for 1 h, spooning the juices over the top from time to time.
  - fr: Ôtez le couvercle et laissez évaporer 20 min, jusqu’à ce que les oignons luisent.
    en: Take off the lid and let the liquid cook away for 20 min, until the onions glisten.
  - fr: Servez avec le pain tiède.
    en: Serve with the warmed bread.
    for_starch: true
