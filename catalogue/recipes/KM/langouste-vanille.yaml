title: {fr: Langouste à la vanille, en: Lobster with vanilla}
summary:
  fr: Langouste rôtie sous une sauce à la vanille de l’archipel, le plat des grandes tables de Moroni.
  en: Roast spiny lobster under a sauce of island vanilla, the dish of Moroni’s best tables.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
festive: true
frequency: rare
keeps: 1
starch: {side: tz-wali-mweupe, dish: {fr: Langouste à la vanille, en: Lobster with vanilla}, alternatives: [tz-wali-wa-nazi]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy cream, toppings: [prawn red, lime]}
ingredients:
  - 1.4 kg lobster | crues, fendues en deux | raw, split in half
  - 1 vanilla_pod
  - 3 shallot | ciselées | finely chopped
  - 40 g butter
  - 200 ml cream
  - 1 lime
  - 300 g rice for_starch
  - salt
steps:
  - fr: Faites fondre les échalotes 5 min dans la moitié du beurre. Ajoutez la crème, la gousse de vanille fendue et ses graines, salez et laissez frémir 8 min.
    en: Soften the shallots in half the butter for 5 min. Add the cream, the split vanilla pod and its seeds, season and simmer for 8 min.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert dans une fois et demie son volume d’eau salée, puis tenez-le au chaud.
    en: Meanwhile, cook the rice, covered, for 18 min in one and a half times its volume of salted water, then keep it warm.
    for_starch: true
  - fr: Ôtez le boyau des langoustes, tartinez la chair du beurre restant et passez-les 10 min sous le gril, jusqu’à ce qu’elle soit blanche et opaque.
    en: Devein the lobsters, spread the flesh with the remaining butter and grill for 10 min, until white and opaque.
  - fr: Relevez la sauce d’un peu de citron vert et nappez-en les langoustes.
    en: Brighten the sauce with a little lime and spoon it over the lobsters.
  - fr: Servez avec le riz.
    en: Serve with the rice.
    for_starch: true
