title: {fr: Marqa batata, en: Tunisian potato stew}
aliases: [market batata, مرقة بطاطا]
summary:
  fr: Poulet et pommes de terre dans une sauce rouge bien relevée, le ragoût de tous les jours.
  en: Chicken and potatoes in a well-spiced red sauce, the everyday stew.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 3
goes_with: [tn-slata-tounsia]
starch: {side: dz-baguette, dish: {fr: Marqa batata, en: Tunisian potato stew}, alternatives: [ma-pain-rond]}
art: {vessel: enamel, plating: pool, sauce: smooth red, toppings: [potato, drumstick, chilli green]}
ingredients:
  - 700 g chicken | en morceaux | in pieces
  - 5 potato | en gros quartiers | in large wedges
  - 1 onion | haché | chopped
  - 3 clove garlic | pilé | pounded
  - 3 tbsp tomato_paste
  - 1 tbsp tabil
  - 0.5 tsp chilli_powder optional
  - 3 green_chilli optional | doux | mild
  - 3 tbsp olive_oil
  - 700 ml water
  - 1 baguette for_starch
  - salt
steps:
  - fr: Massez le poulet avec l’ail, le tabil et du sel, puis saisissez-le 7 min dans l’huile avec l’oignon.
    en: Massage the chicken with the garlic, tabil and salt, then sear it in the oil with the onion for 7 min.
  - fr: Ajoutez le concentré de tomate et le piment en poudre, laissez attacher 3 min et déglacez avec l’eau. Cuisez 12 min.
    en: Add the tomato purée and chilli powder, let them catch for 3 min and deglaze with the water. Cook for 12 min.
  - fr: Mettez les pommes de terre et les piments verts incisés. Laissez 28 min à petits bouillons, jusqu’à ce que les pommes de terre soient fondantes et que le jus du poulet soit clair.
    en: Put in the potatoes and slit green chillies. Bubble gently for 28 min, until the potatoes are very tender and the chicken juices run clear.
  - fr: Servez avec la baguette pour ne rien laisser de la sauce.
    en: Serve with the baguette so that no sauce is left.
    for_starch: true
