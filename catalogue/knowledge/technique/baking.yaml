shortcrust_make:
  questions:
    - My meat pie crust is hard
    - Ma pâte brisée s’effrite
    - Pastry keeps cracking
    - Réussir la pâte brisée
    - My meat pie is hard
    - Meat pie dough cracks
  fr: Comptez 1 part de beurre froid pour 2 de farine, en poids, et juste assez d’eau froide pour lier. Ne pétrissez pas, et laissez 30 min au frigo. Si elle se fend, mouillez-la à peine ; si elle sort dure, elle a été trop travaillée.
  en: Use 1 part cold butter to 2 of flour by weight, and just enough cold water to bind. Don’t knead it, and chill it for 30 min. If it cracks, dampen it slightly; if it bakes hard, it was overworked.

filo_handle:
  questions:
    - La pâte filo sèche
    - Les feuilles de brick sèchent et cassent
    - The wrappers are drying while I fold
    - Les feuilles de pastilla sèchent
    - Samosa wrappers crack
  fr: Gardez la pile sous un torchon à peine humide et ne sortez qu’une feuille à la fois. Badigeonnez-la aussitôt d’huile. Une feuille déchirée se double avec une autre.
  en: Keep the stack under a barely damp cloth and take out one sheet at a time. Brush it with oil straight away. Patch a torn sheet by laying another over it.

dough_overnight:
  questions:
    - Can I leave the dough to rise overnight?
    - Laisser lever la pâte au frigo
    - Puff puff batter overnight
  fr: "La pâte peut attendre au frigo : couverte, dans un grand bol, elle lève doucement en 8 à 18 h. Sortez-la 1 h avant de la cuire. Toute une nuit au chaud, elle devient aigre et retombe."
  en: "Dough can wait in the fridge: covered, in a large bowl, it rises slowly over 8 to 18 h. Take it out 1 h before cooking. Left warm all night, it turns sour and collapses."

dough_rise_faster:
  questions:
    - Accélérer la levée
    - Make dough rise faster
    - La pâte ne monte pas, il fait froid
    - Where do I put dough in a cold house?
  fr: Placez le bol couvert dans le four éteint, à côté d’une casserole d’eau très chaude. La pâte lève le mieux entre 25 et 35 °C. Évitez le contact direct d’un radiateur, qui tuerait la levure.
  en: Put the covered bowl in the switched-off oven, next to a pan of very hot water. Dough rises best between 25 and 35 °C. Don’t stand it directly on a heater, which would kill the yeast.

flatbread_puff:
  questions:
    - My batbout doesn’t puff
    - Mon batbout ne gonfle pas
    - Mon matlou ne gonfle pas
    - My pita has no pocket
    - Why don’t they puff hollow?
    - Pas creux dedans
    - Mandazi are not hollow
  fr: "Étalez la pâte bien régulièrement, sur 5 mm environ, sans la plier ni la percer, et laissez-la lever sous un linge. La poêle ou l’huile doit être bien chaude : c’est la vapeur qui creuse l’intérieur. Retournez dès les premières bulles."
  en: Roll the dough very evenly, about 5 mm thick, without creasing or piercing it, and let it rise under a cloth. The pan or oil must be properly hot, as steam is what hollows the inside. Turn at the first bubbles.

batter_thickness:
  questions:
    - Puff puff batter is too thick
    - Consistance de la pâte à beignets
    - Batter consistency
    - Ma pâte à beignets est trop liquide
  fr: "Une pâte à beignets doit tomber lentement de la cuillère, en s’étirant ; une pâte à crêpes coule comme de la crème. Corrigez une cuillerée à la fois : de l’eau tiède si elle est trop épaisse, de la farine si elle est trop liquide."
  en: "Fritter batter should drop slowly from a spoon, stretching as it goes; pancake batter pours like cream. Adjust a spoonful at a time: lukewarm water if it is too thick, flour if it is too thin."

cake_fluffy:
  questions:
    - Un gâteau bien moelleux
    - How do I cream butter and sugar?
  fr: Battez le beurre mou et le sucre 5 min, jusqu’à ce qu’ils pâlissent, puis ajoutez les œufs un à un. Incorporez la farine sans insister et enfournez aussitôt, à four chaud. Trop de farine ou de cuisson le durcit.
  en: Beat the soft butter and sugar for 5 min, until pale, then add the eggs one at a time. Fold in the flour briefly and bake at once in a preheated oven. Too much flour or baking makes it hard.

syrup_soak:
  questions:
    - Sirop chaud sur gâteau froid
    - Hot or cold syrup?
    - My koeksisters are soggy
    - Keep the syrup cold
    - Ma chebakia ramollit
    - Sirop chaud ou froid ?
  fr: L’un doit être chaud et l’autre froid. Pour garder du croquant, plongez la pâtisserie brûlante dans un sirop épais et froid, posé sur de la glace, puis égouttez sur une grille. Le miel, lui, s’emploie tiède. N’enfermez rien avant refroidissement complet.
  en: One should be hot and the other cold. To keep the crunch, dip the piping-hot pastry in thick, cold syrup standing over ice, then drain on a rack. Honey, though, is used warm. Box nothing until it is completely cool.

cream_whip:
  questions:
    - Monter une chantilly
    - How do I whip cream?
    - Ma chantilly ne monte pas
    - La crème ne monte pas
  fr: "Il faut une crème à 30 % de matière grasse ou plus, très froide, et un bol froid. Fouettez jusqu’à ce qu’elle tienne au fouet, puis arrêtez : au-delà, elle tourne en beurre."
  en: "You need very cold cream with 30% fat or more, and a cold bowl. Whisk until it holds on the whisk, then stop: any further and it turns to butter."

egg_glaze:
  questions:
    - Dorer à l’œuf
    - How do I glaze pies?
    - Brush pastry with egg
  fr: Battez 1 œuf avec 1 cuillère d’eau et passez-en une couche fine juste avant d’enfourner. Du lait ou un peu d’huile dore aussi, avec moins de brillant.
  en: Beat 1 egg with 1 spoonful of water and brush on a thin coat just before baking. Milk or a little oil browns too, with less shine.

fritter_time:
  questions:
    - How long to fry fritters?
    - Combien de temps frire les samoussas ?
    - How long to fry chin chin?
    - Combien de temps frire les bricks ?
  fr: Dans une huile à 170 ou 175 °C, comptez 5 à 7 min pour des beignets et 3 à 5 min pour des pâtes fines à la farce déjà cuite. Surgelés, ôtez le givre et comptez 2 à 3 min de plus. Retournez-les pour qu’ils dorent partout, et ouvrez le premier pour vérifier.
  en: In oil at 170 to 175 °C, allow 5 to 7 min for fritters and 3 to 5 min for thin pastries with any filling already cooked. From frozen, brush off any ice and allow 2 to 3 min more. Turn them so that they brown all over, and break the first one open to check.

bread_bake:
  questions:
    - What temperature do I bake bread?
    - Combien de temps cuire le pain au four ?
    - My bread is doughy inside
    - Mon pain n’est pas cuit dedans
  fr: À four préchauffé, comptez 30 à 35 min à 220 °C pour un gros pain et 12 à 15 min pour des petits. Une pâte sucrée cuit plutôt à 180 °C. S’il ne sonne pas creux ou reste pâteux, remettez-le 10 min sous du papier aluminium.
  en: In a preheated oven, allow 30 to 35 min at 220 °C for a loaf and 12 to 15 min for rolls. A sweet dough does better at 180 °C. If it does not sound hollow or is still doughy, give it 10 min more under foil.

flatbread_roll:
  questions:
    - How do I roll round chapatis?
    - Étaler une pâte bien ronde
    - How do I roll out dough?
  fr: Partez d’une boule lisse et reposée, aplatie à la main. Roulez du centre vers le bord, en tournant la pâte d’un quart de tour à chaque passage. Farinez juste assez pour qu’elle glisse.
  en: Start from a smooth, rested ball, flattened by hand. Roll from the centre outwards, giving the dough a quarter turn after each pass. Use only enough flour to keep it moving.
