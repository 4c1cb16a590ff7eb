title: {fr: Pilau de Zanzibar au poulet, en: Zanzibar chicken pilau}
aliases: [pilau ya kuku]
summary:
  fr: Riz aux épices entières de l’île, au poulet et aux raisins secs, servi sur un plateau pour l’Aïd.
  en: Rice with the island’s whole spices, chicken and raisins, served on a tray at Eid.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 80
festive: true
frequency: everyday
occasions: [friday, eid_fitr, eid_adha, christmas, ceremony]
keeps: 1
goes_with: [ke-kachumbari, tz-juisi-ya-ukwaju]
art: {vessel: enamel, plating: crown, base: rice tan, toppings: [drumstick, potato, raisin, cinnamon]}
ingredients:
  - 1 tbsp cumin | en graines | seeds
  - 8 cardamom | gousses | pods
  - 6 cloves
  - 2 cinnamon_stick
  - 1.2 kg chicken | en morceaux | in pieces
  - 4 tbsp vegetable_oil
  - 3 onion | émincés | sliced
  - 6 clove garlic | pilé | crushed
  - 3 potato | en moitiés | halved
  - 950 ml water
  - 480 g basmati_rice
  - 50 g raisins
  - salt
steps:
  - fr: Faites gonfler le cumin, la cardamome, les clous de girofle et la cannelle dans un fond d’eau chaude.
    en: Plump the cumin, cardamom, cloves and cinnamon in a little hot water.
  - fr: Dorez le poulet 10 min dans l’huile, retirez-le et faites-y brunir les oignons 10 min.
    en: Brown the chicken in the oil for 10 min, remove it and brown the onions there for 10 min.
  - fr: Ajoutez les épices et leur eau, l’ail, les pommes de terre et le poulet. Versez l’eau, salez et laissez cuire à couvert 15 min à feu doux.
    en: Add the spices with their liquid, the garlic, potatoes and chicken. Pour in the water, season and cook, covered, for 15 min over low heat.
  - fr: Versez le riz rincé et les raisins secs, laissez le riz absorber le liquide à découvert 6 min, puis laissez cuire à couvert 18 min à feu minimal.
    en: Add the rinsed rice and the raisins, let it absorb uncovered for 6 min, then seal for 18 min on the lowest heat.
  - fr: Vérifiez que le jus du poulet est clair et renversez sur un grand plat.
    en: Check that the chicken juices run clear and turn out onto a wide dish.
