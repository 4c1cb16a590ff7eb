title: {fr: Makande, en: Makande}
aliases: [kande, pure]
summary:
  fr: Maïs décortiqué et haricots fondus dans le lait de coco, le plat emblématique des monts Pare.
  en: Hulled maize and beans cooked soft in coconut milk, the signature dish of the Pare mountains.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 125
frequency: everyday
keeps: 3
freezes: true
goes_with: [ke-kachumbari]
advance:
  hours: 10
  fr: Mettez le maïs concassé et les haricots rouges à tremper dès le soir.
  en: Put the samp and kidney beans into cold water in the evening.
art: {vessel: pot, plating: pool, sauce: beans beige, toppings: [beans crimson, carrot]}
ingredients:
  - 240 g samp
  - 180 g kidney_beans
  - 2 l water
  - 1 onion | haché | chopped
  - 1 carrot | en dés | diced
  - 2 clove garlic | pilé | crushed
  - 250 ml coconut_milk
  - salt
steps:
  - fr: Versez le maïs concassé et les haricots égouttés dans l’eau. Après 10 min d’ébullition forte, laissez frémir 1 h 20.
    en: Tip the drained samp and beans into the water. After 10 min at a hard boil, simmer for 1 h 20.
  - fr: Ajoutez l’oignon, la carotte et l’ail, crus, salez et poursuivez 15 min.
    en: Add the onion, carrot and garlic, raw, then season and go on for 15 min.
  - fr: Incorporez le lait de coco et tournez 10 min à feu doux, jusqu’à obtenir une consistance de bouillie épaisse.
    en: Stir in the coconut milk and keep stirring over low heat for 10 min, until as thick as porridge.
