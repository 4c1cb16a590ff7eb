title: {fr: Jarret de bœuf, en: Chadian beef shin stew}
aliases: [doulouf, soupe de jarret]
summary:
  fr: Jarret de zébu cuit jusqu’à se défaire avec des légumes, servi en soupe avec du pain les jours de fête.
  en: Zebu shin cooked with vegetables until it falls apart, served soupy with bread on feast days.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 180
festive: true
frequency: sometimes
occasions: [eid_fitr, ceremony]
keeps: 3
starch: {side: sn-pain, dish: {fr: Jarret de bœuf, en: Chadian beef shin stew}, alternatives: [td-kissar, ci-riz-blanc]}
art: {vessel: bowl, plating: pool, sauce: clear rust, toppings: [meat, carrot, potato]}
ingredients:
  - 1.4 kg beef_on_bone | jarret en rouelles | shin, in thick slices
  - 2 onion
  - 4 tomato
  - 5 clove garlic
  - 2 tsp ground_coriander
  - 3 carrot
  - 1 leek
  - 4 potato
  - 2 tbsp vegetable_oil
  - 1.5 baguette for_starch
  - salt
steps:
  - fr: Marquez les rouelles de bœuf 10 min dans l’huile avec les oignons.
    en: Sear the slices of beef in the oil for 10 min with the onions.
  - fr: Ajoutez les tomates, l’ail pilé avec la coriandre, du sel et de l’eau pour bien couvrir. Écumez, puis laissez frémir 2 h.
    en: Add the tomatoes, the garlic pounded with the coriander, salt and water to cover well. Skim, then simmer for 2 h.
  - fr: Ajoutez les carottes, le poireau et les pommes de terre en gros morceaux, et laissez cuire 35 min. La viande doit se séparer avec les doigts.
    en: Add the carrots, leek and potatoes in large pieces, and cook for 35 min. The meat should pull apart with your fingers.
  - fr: Servez avec beaucoup de bouillon, sans oublier la moelle.
    en: Serve with plenty of broth, not forgetting the marrow.
  - fr: Coupez la baguette en morceaux pour y étaler la moelle et saucer.
    en: Cut the baguette into pieces for spreading with marrow and mopping up.
    for_starch: true
