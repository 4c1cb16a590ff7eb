title: {fr: Kofta machwiya, en: Kofta mashweya}
aliases: [koftet el hati, kofta grillée, كفتة مشوية]
summary:
  fr: Longues brochettes de viande hachée à l’oignon, servies sur du persil chez le grilleur, le soir.
  en: Long skewers of mince and onion, served on parsley at the grill house in the evening.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
occasions: [eid_adha]
keeps: 2
freezes: true
goes_with: [eg-salata-baladi, eg-baba-ghanoug]
starch: {side: eg-pain-baladi, dish: {fr: Kofta machwiya, en: Kofta mashweya}, alternatives: [eg-roz-bil-shareya]}
art: {vessel: enamel, plating: pile, sauce: creamy beige, toppings: [skewer brown, leaves, lime]}
ingredients:
  - 350 g minced_beef
  - 250 g minced_lamb
  - 1 onion
  - 2 tsp baharat
  - 3 tbsp tahini
  - 1 lime
  - 1 bunch parsley optional
  - 4 pita for_starch | ou pain baladi | or baladi bread
  - 1 tsp salt | pour la viande | for the meat
  - salt
steps:
  - fr: Râpez l’oignon et essorez-le dans un linge. Pétrissez-le 5 min avec le bœuf, l’agneau, le baharat et le sel mesuré, jusqu’à ce que la viande colle.
    en: Grate the onion and wring it in a cloth. Knead for 5 min with the beef, lamb, baharat and measured salt, until the meat turns tacky.
  - fr: Moulez la farce en boudins sur des broches plates et grillez 10 min à feu vif en tournant, jusqu’à cuisson à cœur.
    en: Mould the mixture along flat skewers and grill over high heat for 10 min, turning, until cooked through.
  - fr: Pendant ce temps, détendez le tahini avec le jus du citron vert, du sel et de l’eau.
    en: Meanwhile, loosen the tahini with the lime juice, salt and water.
  - fr: Débrochez les koftas sur un lit de persil et servez-les avec la sauce au tahini.
    en: Slide the kofta onto a bed of the parsley and serve with the tahini sauce.
  - fr: Glissez les pains pita dessous pour qu’ils prennent le jus.
    en: Tuck the pittas underneath to catch the juices.
    for_starch: true
