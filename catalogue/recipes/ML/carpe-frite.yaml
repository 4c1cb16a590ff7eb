title: {fr: Carpe frite de Mopti, en: Mopti fried tilapia}
aliases: [djèguè]
summary:
  fr: Poisson du fleuve frit très croquant et ses bâtons de patate douce, vendus le soir sur le port.
  en: River fish fried very crisp with sweet potato sticks, sold on the harbour in the evening.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
art: {vessel: enamel, plating: beside, base: fries, toppings: [fish brown, onion, tomato]}
ingredients:
  - 1.1 kg tilapia | petits, écaillés et vidés | small, scaled and gutted
  - 15 g ginger
  - 2 clove garlic
  - 900 g sweet_potato | en bâtons | in sticks
  - 800 ml vegetable_oil for_frying
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 1 tbsp vinegar
  - salt
steps:
  - fr: Quadrillez les tilapias au couteau et frottez-les de gingembre et d’ail pilés avec du sel.
    en: Criss-cross the tilapia with a knife and rub with the ginger and garlic, pounded with salt.
  - fr: Faites frire les patates douces 9 min dans l’huile à 170 °C et égouttez-les.
    en: Fry the sweet potatoes in the oil at 170 °C for 9 min and drain.
  - fr: Essuyez les poissons et plongez-les 10 min dans le même bain, jusqu’à ce que les nageoires cassent.
    en: Wipe the fish dry and lower them into the same oil for 10 min, until the fins snap.
  - fr: Assaisonnez l’oignon et les tomates de vinaigre et de sel et servez-les crus sur la friture.
    en: Dress the onion and tomatoes with the vinegar and salt and serve them raw over the fry.
