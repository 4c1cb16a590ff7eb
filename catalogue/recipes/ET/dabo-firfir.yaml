title: {fr: Dabo firfir, en: Dabo firfir}
aliases: [dabo fitfit]
summary:
  fr: Pain rassis sauté au beurre épicé et au berbéré, adouci de yaourt au petit-déjeuner.
  en: Stale bread tossed in spiced butter and berbere, cooled with yoghurt at breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
goes_with: [et-shai]
art: {vessel: plate, plating: pile, sauce: creamy white, toppings: [square rust], finish: spice}
ingredients:
  - 320 g round_bread | rassis | stale
  - 1 red_onion | haché | chopped
  - 2.5 tbsp niter_kibbeh
  - 1 tbsp berbere
  - 150 ml water
  - 200 g yoghurt optional
  - salt
steps:
  - fr: Rompez le pain en morceaux gros comme le pouce.
    en: Break the bread into thumb-sized pieces.
  - fr: Laissez l’oignon s’attendrir 5 min dans le niter kibbeh, ajoutez le berbéré, l’eau et du sel, et faites bouillir 2 min.
    en: Let the onion soften in the niter kibbeh for 5 min, add the berbere, water and salt, and boil for 2 min.
  - fr: Faites-y sauter le pain 2 min, jusqu’à ce qu’il soit rouge et moelleux. Servez le yaourt froid à côté.
    en: Toss the bread in it for 2 min, until red and soft. Serve the cold yoghurt alongside.
