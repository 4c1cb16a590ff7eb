title: {fr: Kofta bel dama, en: Kofta bel dama}
aliases: [كفتة بالدمعة]
summary:
  fr: Doigts de bœuf à l’aneth et à l’ail, poêlés puis finis dans la sauce aux oignons, pour les repas où l’on reçoit.
  en: Fingers of beef with dill and garlic, pan-fried and finished in onion gravy, for meals with guests.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
goes_with: [sd-salata-aswad]
starch: {side: eg-pain-baladi, dish: {fr: Kofta bel dama, en: Kofta bel dama}, alternatives: [eg-roz-abyad]}
art: {vessel: enamel, plating: beside, base: chapati tan, sauce: onion red, toppings: [meatball]}
ingredients:
  - 450 g minced_beef
  - 1 egg
  - 0.5 bunch dill | haché | chopped
  - 4 clove garlic | pilées | crushed
  - 2 tsp ground_coriander
  - 0.75 tsp salt | pour la viande | for the meat
  - 3 tbsp vegetable_oil
  - 3 onion | hachés fin | finely chopped
  - 3 tbsp tomato_paste
  - 1 cinnamon_stick
  - 400 ml water
  - 5 pita for_starch
  - salt
steps:
  - fr: Malaxez le bœuf haché avec l’œuf, l’aneth, l’ail, la coriandre et le sel mesuré. Façonnez des boudins longs comme le doigt.
    en: Work the minced beef with the egg, dill, garlic, coriander and measured salt. Shape into finger-length rolls.
  - fr: Poêlez-les 7 min dans l’huile, en les tournant pour les brunir partout, puis retirez-les.
    en: Pan-fry them in the oil for 7 min, turning to brown all over, then remove them.
  - fr: Faites compoter les oignons 12 min dans la poêle. Ajoutez le concentré de tomate, la cannelle, l’eau et un peu de sel.
    en: Stew the onions in the pan for 12 min. Add the tomato purée, cinnamon, water and a little salt.
  - fr: Rangez les koftas dans cette sauce et laissez-les cuire à cœur, 18 min à petit feu.
    en: Lay the kofta in this gravy and let them cook through, 18 min on a low flame.
  - fr: Servez avec le pain pita.
    en: Serve with the pitta.
    for_starch: true
