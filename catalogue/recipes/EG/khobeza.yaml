title: {fr: Khobbeiza, en: Khobeza}
aliases: [khobiza égyptienne, خبيزة]
summary:
  fr: Mauve et blettes moulinées en soupe épaisse avec du frik, un repas d’hiver des campagnes, ici sans bouillon de viande.
  en: Mallow and chard milled into a thick soup with freekeh, a country meal in winter, here without meat broth.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 2
freezes: true
starch: {side: eg-pain-baladi, dish: {fr: Khobbeiza, en: Khobeza}, alternatives: [eg-roz-abyad]}
art: {vessel: bowl, plating: pool, sauce: leafy dark_green gold, toppings: [lime]}
ingredients:
  - 2 bunch mallow | effeuillée | leaves picked
  - 200 g chard
  - 1 bunch fresh_coriander
  - 80 g freekeh
  - 6 clove garlic | pilées | crushed
  - 3 tbsp ghee
  - 1 l water
  - 4 pita for_starch | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Faites bouillir la mauve, les blettes et la coriandre 10 min dans l’eau, puis mixez brièvement.
    en: Boil the mallow, chard and coriander in the water for 10 min, then blend briefly.
  - fr: Ajoutez le frik lavé et du sel et laissez cuire 25 min à petit feu, en décollant le fond.
    en: Add the washed freekeh and salt and cook on a low flame for 25 min, loosening the bottom.
  - fr: Quand le grain est tendre, faites blondir l’ail dans le ghee et versez-le dans la soupe.
    en: When the grain is tender, turn the garlic golden in the ghee and pour it into the soup.
  - fr: Déchirez le pain pita dans les bols.
    en: Tear the pitta into the bowls.
    for_starch: true
