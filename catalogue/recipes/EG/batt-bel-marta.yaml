title: {fr: Canard de Damiette, en: Damietta duck}
aliases: [batt bel marta, بط بالمرتة, بط دمياطي]
summary:
  fr: Canard farci d’oignons aux raisins secs, que Damiette rôtit pour le premier soir du ramadan.
  en: Duck stuffed with onions and raisins, which Damietta roasts for the first night of Ramadan.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 155
festive: true
frequency: regional
occasions: [iftar]
keeps: 3
goes_with: [eg-salata-baladi]
art: {vessel: clay, plating: crown, base: rice tan, toppings: [whole_chicken brown, raisin, onion gold]}
ingredients:
  - 2 kg duck
  - 6 onion | hachés | chopped
  - 80 g raisins
  - 2 tsp cumin
  - 1 tsp cinnamon
  - 1 tsp black_pepper
  - 1 tbsp ghee
  - 420 g short_grain_rice
  - 1 tsp salt | pour la farce | for the stuffing
  - salt
steps:
  - fr: Frottez les oignons avec le cumin, la cannelle, le poivre et le sel mesuré, ajoutez les raisins secs et remplissez le canard de la moitié. Cousez-le.
    en: Rub the onions with the cumin, cinnamon, pepper and measured salt, add the raisins and fill the duck with half. Sew it shut.
  - fr: Pochez-le 1 h 30 dans de l’eau salée, jusqu’à ce que la cuisse soit tendre et son jus clair.
    en: Poach it in salted water for 1 h 30, until the leg is tender and its juices clear.
  - fr: Égouttez-le et faites-le rôtir 30 min au four préchauffé à 220 °C.
    en: Drain it and roast in a preheated oven at 220 °C for 30 min.
  - fr: Pendant ce temps, faites confire le reste de farce 25 min dans le ghee. À côté, couvrez le riz d’une fois et demie son volume de bouillon dégraissé et cuisez-le 18 min à feu doux, couvercle fermé.
    en: Meanwhile, stew the remaining stuffing in the ghee for 25 min. Alongside, cover the rice with one and a half times its volume of degreased broth and cook over low heat for 18 min, lid on.
  - fr: Découpez le canard sur le riz et couvrez de tous les oignons.
    en: Carve the duck over the rice and cover with all the onions.
