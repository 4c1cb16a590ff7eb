title: {fr: Matlou, en: Matlou}
aliases: [matlouh, khobz tadjine, tamtunt, مطلوع]
summary:
  fr: Pain de semoule levé cuit sur la plaque, à la mie spongieuse, trempé dans l’huile d’olive au petit-déjeuner.
  en: Spongy leavened semolina bread cooked on a griddle and dipped in olive oil at breakfast.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 100
frequency: everyday
occasions: [iftar]
keeps: 2
freezes: true
art: {vessel: basket, plating: beside, base: loaf gold, sauce: clear khaki}
ingredients:
  - 500 g fine_semolina
  - 1 sachet dried_yeast
  - 1 tsp sugar
  - 1.5 tsp salt
  - 360 ml water | tiède | warm
  - 3 tbsp olive_oil
steps:
  - fr: "Réunissez semoule, levure, sucre et sel, puis pétrissez 15 min en ajoutant l’eau par petites fois : la pâte doit être molle et lisse."
    en: Combine the semolina, yeast, sugar and salt, then knead for 15 min, adding the water in splashes, until soft and smooth.
  - fr: Aplatissez en galettes de 1,5 cm d’épaisseur sur un torchon, couvrez et laissez doubler 1 h.
    en: Pat into rounds 1.5 cm thick on a tea towel, cover and leave to double for 1 h.
  - fr: Glissez chacune sur une poêle épaisse à feu moyen, piquez les bulles et cuisez 5 min par face. Roulez la tranche sur la poêle pour la saisir.
    en: Slide each onto a heavy pan over medium heat, prick any bubbles and cook for 5 min a side. Roll the edge on the pan to set it.
  - fr: Laissez tiédir dans le torchon et présentez avec une soucoupe d’huile d’olive.
    en: Cool slightly in the towel and set out with a saucer of the olive oil.
