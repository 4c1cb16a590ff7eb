title: {fr: Blissi, en: Blissi}
aliases: [banane braisée, banane braisée arachides]
summary:
  fr: Plantain rôti sur la braise et arachides grillées, le coupe-faim de midi sur tous les trottoirs.
  en: Plantain roasted over coals with roasted peanuts, the midday filler on every pavement.
type: snack
servings: 4
minutes: 35
frequency: sometimes
keeps: 0
art: {vessel: board, plating: pile, toppings: [whole_plantain gold, peanut]}
ingredients:
  - 4 ripe_plantain | jaunes et fermes | yellow and firm
  - 100 g roasted_peanuts
  - 1 pinch salt
steps:
  - fr: Attendez que les braises soient couvertes de cendre, puis posez les plantains pelés sur la grille.
    en: Wait until the coals are coated in ash, then lay the peeled plantains on the rack.
  - fr: Tournez-les souvent pendant 18 min, jusqu’à ce qu’ils soient tigrés et tendres. Grattez les parties brûlées.
    en: Turn them often for 18 min, until striped and tender. Scrape off any burnt patches.
  - fr: Fendez-les en long et remplissez la fente d’arachides légèrement salées.
    en: Split them lengthways and fill the gap with the lightly salted peanuts.
