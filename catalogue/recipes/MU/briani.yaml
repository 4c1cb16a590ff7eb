title: {fr: Briani de poulet, en: Mauritian chicken briani}
aliases: [biryani mauricien, briyani]
summary:
  fr: Poulet mariné cru, pommes de terre et riz safrané cuits ensemble dans un deg scellé, pour les mariages et l’Aïd.
  en: Raw marinated chicken, potatoes and saffron rice cooked together in a sealed deg, for weddings and Eid.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 140
festive: true
frequency: sometimes
occasions: [eid_fitr, eid_adha, ceremony]
keeps: 1
art: {vessel: pot, plating: crown, base: rice yellow, toppings: [drumstick, potato gold, onion brown, mint]}
ingredients:
  - 1.1 kg chicken | en morceaux | in pieces
  - 500 g basmati_rice
  - 250 g yoghurt
  - 6 clove garlic | écrasées | crushed
  - 30 g ginger | écrasé | crushed
  - 2 tbsp garam_masala
  - 1 tbsp cumin
  - 1 bunch mint | hachée | chopped
  - 3 onion | émincés | sliced
  - 4 potato | en moitiés | halved
  - 6 tbsp ghee
  - 2 pinch saffron
  - 250 ml water | chaude | hot
  - 2 tsp salt
steps:
  - fr: Dans une cocotte, mêlez le poulet, le yaourt, l’ail, le gingembre, le garam masala, le cumin, la menthe et le sel. Réservez 1 h au frais.
    en: In a heavy pot, mix the chicken, yoghurt, garlic, ginger, garam masala, cumin, mint and salt. Chill for 1 h.
  - fr: Pendant ce temps, faites brunir les oignons 15 min dans le ghee, puis dorer les pommes de terre 8 min. Précuisez le riz 5 min à l’eau salée.
    en: Meanwhile, brown the onions in the ghee for 15 min, then the potatoes for 8 min. Parboil the rice in salted water for 5 min.
  - fr: Étagez sur le poulet les pommes de terre, la moitié des oignons, le riz et le reste des oignons avec leur gras. Arrosez du safran infusé dans l’eau.
    en: Layer the potatoes, half the onions, the rice and the remaining onions with their fat over the chicken. Pour on the saffron steeped in the water.
  - fr: Fermez hermétiquement, chauffez 7 min à feu vif, puis 50 min à feu très doux.
    en: Seal tightly, heat on high for 7 min, then on very low for 50 min.
  - fr: Vérifiez que le poulet est cuit à l’os et servez en plongeant jusqu’au fond.
    en: Check that the chicken is cooked to the bone and serve by digging right to the bottom.
