title: {fr: Tabikh gara, en: Tabeekh gara}
aliases: [ragoût de potiron soudanais, طبيخ قرع]
summary:
  fr: Potiron fondu avec de l’agneau et de la cannelle, un ragoût doux du déjeuner.
  en: Pumpkin cooked down with lamb and cinnamon, a mild lunchtime stew.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
starch: {side: eg-pain-baladi, dish: {fr: Tabikh gara, en: Tabeekh gara}, alternatives: [sd-kisra, sd-gurasa]}
art: {vessel: clay, plating: pool, sauce: chunky orange, toppings: [pumpkin, meat]}
ingredients:
  - 900 g pumpkin | en cubes | cubed
  - 400 g lamb | en morceaux | in pieces
  - 2 onion | hachés | chopped
  - 2 tbsp tomato_paste
  - 1 cinnamon_stick
  - 3 clove garlic | pilées | crushed
  - 2 tbsp vegetable_oil
  - 500 ml water
  - 4 pita for_starch
  - salt
steps:
  - fr: Faites blondir les oignons 8 min dans l’huile, puis saisissez-y l’agneau.
    en: Fry the onions in the oil for 8 min, until golden, then sear the lamb with them.
  - fr: Ajoutez l’eau, la cannelle et du sel ; couvrez et laissez mijoter 40 min.
    en: Add the water, cinnamon and salt; cover and simmer for 40 min.
  - fr: Incorporez le potiron et le concentré de tomate et cuisez 25 min, jusqu’à ce que la moitié des cubes soit en purée.
    en: Stir in the pumpkin and tomato purée and cook for 25 min, until half the cubes have collapsed.
  - fr: Mêlez l’ail cru hors du feu.
    en: Mix in the raw garlic off the heat.
  - fr: Servez avec le pain pita.
    en: Serve with the pitta.
    for_starch: true
