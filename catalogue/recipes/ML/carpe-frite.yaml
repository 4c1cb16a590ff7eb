title: {fr: Carpe frite et patates douces, en: Fried tilapia with sweet potatoes}
aliases: [djèguè]
summary:
  fr: Le tilapia du fleuve, appelé carpe au Mali, frit très croquant avec des patates douces pour le repas du soir.
  en: River tilapia, called carpe in Mali, fried very crisp with sweet potatoes for the evening meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
keeps: 0
goes_with: [ml-lemouroudji]
art: {vessel: enamel, plating: beside, base: fries, toppings: [fish brown, onion, tomato]}
ingredients:
  - 1.1 kg tilapia | petits, écaillés et vidés | small, scaled and gutted
  - 15 g ginger
  - 2 clove garlic
  - 900 g sweet_potato | pelées, en bâtons | peeled, in sticks
  - 800 ml vegetable_oil for_frying
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 1 tbsp vinegar
  - salt
steps:
  - fr: Quadrillez les tilapias au couteau et frottez-les de gingembre et d’ail pilés avec du sel.
    en: Criss-cross the tilapia with a knife and rub with the ginger and garlic, pounded with salt.
  - fr: Faites frire les patates douces dans l’huile à 170 °C, 9 min par fournée, et égouttez-les.
    en: Fry the sweet potatoes in the oil at 170 °C, 9 min per batch, and drain.
  - fr: Essuyez les poissons et plongez-les dans le même bain, 10 min par fournée, sans les serrer, jusqu’à ce que les nageoires cassent.
    en: Wipe the fish dry and lower them into the same oil for 10 min per batch, without crowding, until the fins snap.
  - fr: Assaisonnez l’oignon et les tomates de vinaigre et de sel et servez-les crus sur les poissons et les patates douces.
    en: Dress the onion and tomatoes with the vinegar and salt and serve them raw over the fish and sweet potatoes.
