title: {fr: Ponche, en: Ponche}
aliases: [pontche, ponche de mel]
summary:
  fr: Le grogue de Santo Antão adouci de mélasse de canne et d’agrumes, offert en petit verre aux visiteurs.
  en: Santo Antão grogue softened with cane molasses and citrus, offered to visitors in a small glass.
type: drink
servings: 10
minutes: 10
frequency: sometimes
occasions: [christmas, ceremony]
keeps: 7
advance:
  hours: 24
  fr: Laissez macérer le rhum avec la cannelle et le zeste de l’orange dans un bocal fermé.
  en: Steep the rum with the cinnamon and orange zest in a closed jar.
art: {vessel: glass, plating: pool, sauce: clear dark_brown, toppings: [lime]}
ingredients:
  - 350 ml rum | grogue ou rhum agricole | grogue or other cane-juice rum
  - 1 cinnamon_stick
  - 1 orange
  - 150 ml molasses
  - 2 lime
steps:
  - fr: Détendez la mélasse avec le jus des citrons verts.
    en: Loosen the molasses with the lime juice.
  - fr: Filtrez le rhum dessus et remuez 2 min, jusqu’à ce que rien ne colle au fond.
    en: Strain the rum over it and stir for 2 min, until nothing sticks to the bottom.
  - fr: Mettez en bouteille et agitez avant chaque service.
    en: Bottle it and shake before each serving.
