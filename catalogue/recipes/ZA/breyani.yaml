title: {fr: Breyani, en: Breyani}
aliases: [Cape breyani, biryani du Cap]
summary:
  fr: Riz au safran, lentilles et poulet mariné cuits en couches, pour l’Aïd et les mariages.
  en: Saffron rice, lentils and marinated chicken cooked in layers, for Eid and weddings.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 110
festive: true
frequency: sometimes
occasions: [eid_fitr, eid_adha, ceremony]
keeps: 1
advance:
  hours: 4
  fr: Faites mariner le poulet au frais dans le lait fermenté avec l’ail, le gingembre, le garam masala, les piments fendus et du sel.
  en: Marinate the chicken in the fridge in the buttermilk with the garlic, ginger, garam masala, slit chillies and salt.
art: {vessel: pot, plating: crown, base: rice gold, toppings: [drumstick, potato, onion brown]}
ingredients:
  - 1.2 kg chicken | en morceaux | in pieces
  - 250 ml buttermilk
  - 5 clove garlic | pilé | pounded
  - 30 g ginger | râpé | grated
  - 2 tbsp garam_masala
  - 2 green_chilli optional
  - 450 g basmati_rice
  - 120 g lentils
  - 3 potato
  - 3 onion
  - 5 tbsp vegetable_oil
  - 2 pinch saffron
  - 200 ml water | chaude, pour le safran | hot, for the saffron
  - salt
steps:
  - fr: Faites bouillir les lentilles 15 min, ajoutez le riz pour 5 min et égouttez.
    en: Boil the lentils for 15 min, add the rice for 5 min and drain.
  - fr: Pendant ce temps, dorez dans l’huile les pommes de terre en quartiers, puis les oignons émincés, 18 min en tout.
    en: Meanwhile, brown the quartered potatoes and then the sliced onions in the oil, 18 min in all.
  - fr: Dans cette cocotte, superposez les pommes de terre, le poulet et sa marinade, le riz aux lentilles et les oignons. Arrosez du safran infusé dans l’eau chaude.
    en: In the same pot, layer the potatoes, the chicken and its marinade, the rice and lentils and the onions. Sprinkle with the saffron steeped in the hot water.
  - fr: Fermez hermétiquement, donnez 5 min de feu vif, puis 1 h de feu très doux. Vérifiez que le jus du poulet est clair et servez sans mélanger.
    en: Seal tightly and cook it for 5 min on high heat, then 1 h on very low. Check that the chicken juices run clear and serve without mixing.
