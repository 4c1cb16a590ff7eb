title: {fr: Beugueudj, en: Beugueudj}
aliases: [bëgëj, beuguedj, bissap vert battu]
summary:
  fr: Purée acidulée de feuilles de bissap, posée par touches sur le riz au poisson.
  en: A tart purée of roselle leaves, dabbed onto fish and rice.
type: side
servings: 6
minutes: 20
frequency: everyday
keeps: 2
freezes: true
art: {vessel: bowl, plating: pool, sauce: leafy khaki, toppings: [chilli]}
ingredients:
  - 300 g sorrel_leaves
  - 5 okra
  - 1 tsp soumbala | en poudre | ground
  - 1 bird_chilli optional
  - salt
steps:
  - fr: Faites bouillir les gombos 6 min, ajoutez l’oseille équeutée et poursuivez 5 min, jusqu’à ce qu’elle vire au kaki.
    en: Boil the okra for 6 min, add the sorrel, stalks removed, and cook for 5 min, until it turns khaki.
  - fr: Égouttez à fond et retirez le pédoncule des gombos.
    en: Drain thoroughly and take the caps off the okra.
  - fr: Battez à chaud avec le soumbala, le piment écrasé et du sel, 3 min à la fourchette, pour obtenir une purée mousseuse.
    en: Beat while hot with the locust beans, crushed chilli and salt, 3 min with a fork, to a fluffy purée.
