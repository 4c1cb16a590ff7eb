title: {fr: Tabikh fassoulia, en: Tabeekh fasoulia}
aliases: [fasulia, طبيخ فاصوليا]
summary:
  fr: Haricots blancs et agneau dans une sauce d’oignons fondus, à la tomate et à la cannelle, pour le repas de l’après-midi.
  en: White beans and lamb in a sauce of melted onions, tomato and cinnamon, for the afternoon meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: everyday
keeps: 3
freezes: true
goes_with: [sd-salata-aswad]
starch: {side: eg-pain-baladi, dish: {fr: Tabikh fassoulia, en: Tabeekh fasoulia}, alternatives: [eg-roz-abyad]}
advance:
  hours: 8
  fr: Laissez gonfler les haricots blancs une nuit dans une bassine d’eau.
  en: Leave the white beans to swell overnight in a basin of water.
art: {vessel: enamel, plating: beside, base: chapati tan, sauce: beans red orange, toppings: [meat, beans cream]}
ingredients:
  - 250 g white_beans
  - 300 g lamb | en morceaux | in pieces
  - 3 onion | hachés | chopped
  - 3 tbsp vegetable_oil
  - 3 tbsp tomato_paste
  - 1 cinnamon_stick
  - 4 clove garlic | pilées | crushed
  - 1 tsp ground_coriander
  - 600 ml water
  - 4 pita for_starch
  - salt
steps:
  - fr: Égouttez les haricots et couvrez-les largement d’eau fraîche. Faites-les bouillir fort 10 min, puis doucement 55 min, jusqu’à ce qu’ils cèdent sous le doigt.
    en: Drain the beans and cover them well with fresh water. Boil hard for 10 min, then gently for 55 min, until they give under a finger.
  - fr: Pendant ce temps, dorez les oignons 12 min dans l’huile. Ajoutez l’agneau, la cannelle et l’eau mesurée, et laissez cuire 45 min à couvert.
    en: Meanwhile, brown the onions in the oil for 12 min. Add the lamb, cinnamon and measured water, and cook under a lid for 45 min.
  - fr: Écrasez les oignons dans le jus, puis ajoutez le concentré de tomate, les haricots égouttés et du sel. Laissez mijoter 25 min, jusqu’à ce que l’huile borde la sauce.
    en: Mash the onions into the juices, then add the tomato purée, drained beans and salt. Simmer for 25 min, until oil rims the sauce.
  - fr: Mêlez-y l’ail et la coriandre, couvrez et attendez 5 min hors du feu.
    en: Stir in the garlic and coriander, cover and wait 5 min off the heat.
  - fr: Servez avec le pain pita.
    en: Serve with the pitta.
    for_starch: true
