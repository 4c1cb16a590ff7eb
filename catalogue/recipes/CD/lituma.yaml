title: {fr: Lituma, en: Lituma}
summary:
  fr: Plantain et manioc pilés ensemble en une pâte légèrement sucrée, l’accompagnement typique de Kisangani.
  en: Plantain and cassava pounded together to a faintly sweet dough, the typical side dish of Kisangani.
type: side
servings: 6
minutes: 60
frequency: regional
keeps: 1
art: {vessel: leaf, plating: beside, base: ball gold}
ingredients:
  - 3 ripe_plantain
  - 2 green_plantain
  - 500 g cassava
steps:
  - fr: Pelez le manioc, fendez-le pour retirer la fibre centrale et faites-le bouillir 20 min avec les plantains verts épluchés.
    en: Peel the cassava, split it to remove the core and boil for 20 min with the peeled green plantains.
  - fr: Ajoutez les plantains mûrs pelés et cuisez encore 12 min, jusqu’à ce que tout soit tendre. Jetez l’eau.
    en: Add the peeled ripe plantains and cook for 12 min more, until everything is tender. Discard the water.
  - fr: Pilez d’abord le manioc, puis ajoutez les plantains et continuez 12 min, jusqu’à obtenir une pâte jaune et homogène.
    en: Pound the cassava first, then add the plantains and go on for 12 min, to an even yellow dough.
  - fr: Formez un gros pain et découpez-le avec un fil.
    en: Form a large loaf and cut it with a thread.
