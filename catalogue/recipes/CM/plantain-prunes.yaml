title: {fr: Plantain braisé et safous, en: Roast plantain and safou}
aliases: [plantain-prune, prunes braisées, roasted plantain and plum]
summary:
  fr: Plantains et safous, appelés « prunes », rôtis sur la même grille, le déjeuner de trottoir de la saison des pluies.
  en: Plantains and safous, known as plums, roasted on one grill, the pavement lunch of the rainy season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: sometimes
keeps: 0
art: {vessel: leaf, plating: pile, toppings: [whole_plantain, date purple]}
ingredients:
  - 5 ripe_plantain | encore fermes | still firm
  - 10 safou
  - salt
steps:
  - fr: Épluchez les plantains et couchez-les au-dessus de braises douces ou sous le gril. Tournez-les pendant 12 min.
    en: Peel the plantains and lay them over gentle coals or under the grill. Keep turning them for 12 min.
  - fr: Ajoutez les safous lavés au bord de la grille et roulez-les 6 min, jusqu’à ce que leur peau cloque et que la chair cède.
    en: Add the washed safous at the edge of the grill and roll them for 6 min, until the skin blisters and the flesh gives.
  - fr: Grattez les parties brûlées des plantains. Salez les safous et mangez leur chair autour du noyau, en alternant les bouchées.
    en: Scrape any burnt patches off the plantains. Salt the safous and eat their flesh from around the stone, in alternate bites.
