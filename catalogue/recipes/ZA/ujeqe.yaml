title: {fr: Ujeqe, en: Ujeqe}
aliases: [steamed bread, jeqe]
summary:
  fr: Gros pain cuit à la vapeur, un peu sucré, qui éponge la sauce des tripes, des haricots ou d’un ragoût.
  en: A big, slightly sweet steamed loaf that soaks up the gravy of tripe, beans or stew.
type: side
servings: 4
minutes: 140
frequency: everyday
keeps: 3
freezes: true
art: {vessel: enamel, plating: beside, base: loaf cream}
ingredients:
  - 360 g wheat_flour
  - 1.5 tsp dried_yeast
  - 1 tbsp sugar
  - 0.75 tsp salt
  - 230 ml water | tiède | lukewarm
  - 1 tsp vegetable_oil
steps:
  - fr: Faites une pâte douce avec la farine, la levure, le sucre, le sel et l’eau, pétrie 10 min.
    en: Make a soft dough from the flour, yeast, sugar, salt and water, kneaded for 10 min.
  - fr: Déposez-la dans un saladier en métal frotté d’huile et laissez-la monter 1 h.
    en: Drop it into a metal bowl rubbed with the oil and let it rise for 1 h.
  - fr: Descendez le saladier dans un faitout d’eau frémissante, au tiers de sa hauteur, fermez et cuisez 1 h. Tranchez chaud.
    en: Lower the bowl into a pot of simmering water a third of the way up its side, close and steam for 1 h. Slice while hot.
