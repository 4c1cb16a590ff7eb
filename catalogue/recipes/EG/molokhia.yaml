title: {fr: Molokhia au poulet, en: Molokhia with chicken}
aliases: [molokheya, mulukhiyah, ملوخية, ملوخية بالفراخ]
summary:
  fr: Soupe verte et filante de corète à l’ail frit, versée sur du riz, le déjeuner familial par excellence.
  en: A silky green jute leaf soup with fried garlic, ladled over rice, the quintessential family lunch.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
occasions: [iftar]
keeps: 2
freezes: true
goes_with: [eg-salata-baladi, eg-tamatem-metabbela]
starch: {side: eg-roz-abyad, dish: {fr: Molokhia au poulet, en: Molokhia with chicken}, alternatives: [eg-roz-bil-shareya, eg-pain-baladi]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy dark_green, toppings: [drumstick, lime]}
ingredients:
  - 1 kg chicken | en quarts | quartered
  - 500 g jute_leaves | hachées très fin | very finely chopped
  - 1 onion
  - 4 cardamom | gousses | pods
  - 8 clove garlic | pilées | crushed
  - 1 tbsp ground_coriander
  - 3 tbsp ghee
  - 300 g short_grain_rice for_starch
  - 1.3 l water
  - salt
steps:
  - fr: Pochez le poulet 45 min dans l’eau salée avec l’oignon et la cardamome, jusqu’à ce que son jus soit clair. Filtrez le bouillon.
    en: Poach the chicken in the salted water with the onion and cardamom for 45 min, until its juices run clear. Strain the broth.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert dans une fois et demie son volume d’eau salée. Il se mange nappé de soupe.
    en: Meanwhile, cook the rice, covered, for 18 min in one and a half times its volume of salted water. It is eaten with the soup ladled over.
    for_starch: true
  - fr: Fouettez la corète dans les deux tiers du bouillon et chauffez 6 min sans couvrir ni faire bouillir fort, sinon elle tombe au fond.
    en: Whisk the jute leaves into two thirds of the broth and heat for 6 min, uncovered and never boiling hard, or they will sink.
  - fr: Faites dorer l’ail et la coriandre 2 min dans la moitié du ghee et versez-les, grésillants, dans la soupe.
    en: Fry the garlic and coriander in half the ghee for 2 min until golden and tip them, hissing, into the soup.
  - fr: Faites rissoler le poulet 6 min dans le reste du ghee et servez-le à côté de la molokhia.
    en: Brown the chicken in the remaining ghee for 6 min and serve it beside the molokhia.
