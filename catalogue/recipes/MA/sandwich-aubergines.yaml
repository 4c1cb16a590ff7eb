title: {fr: Sandwich d’aubergines frites, en: Fried aubergine sandwich}
aliases: [denjal mqli, دنجال مقلي]
summary:
  fr: Aubergines et poivrons frits arrosés d’ail et de vinaigre, un sandwich bon marché des échoppes de friture.
  en: Fried aubergines and peppers doused in garlic and vinegar, a cheap sandwich from the fry stalls.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, toppings: [sandwich, aubergine, pepper green]}
ingredients:
  - 2 aubergine | en rondelles | sliced
  - 3 green_pepper | fendus et épépinés | split and seeded
  - 2 tomato | en rondelles | sliced
  - 2 clove garlic | écrasé | crushed
  - 1 tbsp vinegar
  - 1 tsp cumin
  - 400 ml vegetable_oil for_frying
  - 450 g round_bread
  - salt
steps:
  - fr: Salez les aubergines et laissez-les dégorger 8 min, puis pressez-les dans un torchon.
    en: Salt the aubergines and let them drain for 8 min, then press them in a tea towel.
  - fr: Pendant ce temps, faites cloquer les poivrons bien essuyés 4 min dans l’huile à 180 °C.
    en: Meanwhile, blister the well-dried green peppers in the oil at 180 °C for 4 min.
  - fr: Faites frire les aubergines 3 min par face et par fournée, jusqu’à ce qu’elles soient brunes et molles. Égouttez et aspergez du vinaigre mêlé à l’ail et au cumin.
    en: Fry the aubergines for 3 min a side per batch, until brown and limp. Drain and sprinkle with the vinegar mixed with the garlic and cumin.
  - fr: Superposez aubergines, poivrons et tomates dans le pain fendu.
    en: Layer the aubergines, green peppers and tomatoes in the split bread.
