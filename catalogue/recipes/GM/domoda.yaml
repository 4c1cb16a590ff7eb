title: {fr: Domoda gambien, en: Gambian domoda}
aliases: [durango, tiya durango]
summary:
  fr: Le plat national mandingue, une sauce d’arachide citronnée au potiron, cuite sans huile pour le déjeuner.
  en: The Mandinka national dish, a lemony peanut and pumpkin stew cooked without oil for lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: everyday
keeps: 3
freezes: true
goes_with: [sn-bissap]
starch: {side: ci-riz-blanc, dish: {fr: Domoda gambien, en: Gambian domoda}, alternatives: [gn-fonio-nature, sn-thiere-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth orange, toppings: [pumpkin, meat, chilli]}
ingredients:
  - 450 g beef | en bouchées | in bite-sized pieces
  - 2 onion | hachés | chopped
  - 1.1 l water | pour la sauce | for the sauce
  - 150 g peanut_paste
  - 2 tbsp tomato_paste
  - 450 g pumpkin | en gros cubes | in large cubes
  - 2 african_aubergine
  - 1 scotch_bonnet optional
  - 1 lemon
  - 400 g rice for_starch
  - salt
steps:
  - fr: Mettez le bœuf et les oignons dans l’eau froide salée, amenez à ébullition et laissez cuire 40 min à couvert.
    en: Put the beef and onions in the cold salted water, bring to the boil and cook under a lid for 40 min.
  - fr: Fouettez-y la pâte d’arachide et le concentré de tomate et laissez bouillir 15 min.
    en: Whisk in the peanut paste and tomato purée and let it boil for 15 min.
  - fr: Ajoutez le potiron, les aubergines, le piment entier et le jus du citron. Mijotez 25 min, jusqu’à ce que le potiron commence à fondre dans la sauce.
    en: Add the pumpkin, aubergines, whole Scotch bonnet and lemon juice. Simmer for 25 min, until the pumpkin starts to melt into the sauce.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert et à feu doux dans deux fois son volume d’eau salée et tassez-le dans le bol familial, sous le domoda.
    en: Meanwhile, cook the rice, covered, on low heat for 18 min in twice its volume of salted water and press it into the family bowl, under the domoda.
    for_starch: true
