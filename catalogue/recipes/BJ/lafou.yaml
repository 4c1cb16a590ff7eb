title: {fr: Lafou, en: Lafou}
aliases: [lafun]
summary:
  fr: Pâte blanche de farine de manioc roui, prête en un quart d’heure, courante autour de Porto-Novo.
  en: A white dough of retted cassava flour, ready in a quarter of an hour and common around Porto-Novo.
type: side
servings: 4
minutes: 15
frequency: regional
keeps: 0
art: {vessel: clay, plating: beside, base: ball white}
ingredients:
  - 320 g cassava_flour | fermentée | fermented
  - 1 l water
steps:
  - fr: Retirez l’eau du feu dès qu’elle bout et incorporez-y vivement la farine de manioc.
    en: Pull the water off the heat as soon as it boils and briskly work in the cassava flour.
  - fr: Remettez à feu doux et battez 10 min, jusqu’à ce que la pâte soit lisse et souple. Servez aussitôt.
    en: Return to a low heat and beat for 10 min, until the dough is smooth and supple. Serve at once.
