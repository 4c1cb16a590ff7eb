title: {fr: Digaag qumbe, en: Digaag qumbe}
aliases: [poulet somalien au coco]
summary:
  fr: Poulet mijoté au lait de coco, au yaourt et au xawaash, servi sur du riz avec une banane.
  en: Chicken simmered with coconut milk, yoghurt and xawaash, served on rice with a banana.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 3
goes_with: [so-basbaas]
starch: {side: mu-riz-blanc, dish: {fr: Digaag qumbe, en: Digaag qumbe}, alternatives: [so-kimis, so-soor-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy orange, toppings: [drumstick, carrot, banana], finish: herbs}
ingredients:
  - 700 g chicken_thigh | sans la peau | skinned
  - 3 tomato
  - 1 green_chilli optional
  - 120 g yoghurt
  - 1.5 tbsp xawaash
  - 1 onion | haché | chopped
  - 3 clove garlic | pilées | crushed
  - 15 g ginger | râpé | grated
  - 2 tbsp vegetable_oil
  - 1 potato | en cubes | cubed
  - 2 carrot | en rondelles | sliced
  - 200 ml coconut_milk
  - 280 g basmati_rice for_starch
  - 0.5 bunch fresh_coriander
  - 2 banana optional
  - salt
steps:
  - fr: Passez au mixeur les tomates, le piment vert, le yaourt, le xawaash et du sel.
    en: Put the tomatoes, green chilli, yoghurt, xawaash and salt through a blender.
  - fr: Dans une cocotte, faites fondre l’oignon, l’ail et le gingembre 5 min dans l’huile. Versez le mélange mixé et laissez-le épaissir 10 min à feu moyen.
    en: In a heavy pot, soften the onion, garlic and ginger in the oil for 5 min. Pour in the blended mixture and let it thicken over medium heat for 10 min.
  - fr: Ajoutez le poulet, la pomme de terre, les carottes et le lait de coco. Couvrez et laissez mijoter 35 min, jusqu’à ce que le jus du poulet soit clair près de l’os.
    en: Add the chicken, potato, carrots and coconut milk. Cover and simmer for 35 min, until the chicken juices run clear at the bone.
  - fr: Pendant ce temps, lavez le riz et cuisez-le 12 min à feu doux, couvercle fermé, dans une fois et demie son volume d’eau salée.
    en: Meanwhile, wash the rice and cook it over low heat for 12 min, lid on, in one and a half times its volume of salted water.
    for_starch: true
  - fr: Parsemez le ragoût de coriandre et servez les bananes à côté, à couper dans l’assiette.
    en: Scatter the stew with the coriander and serve the bananas alongside, to slice onto the plate.
  - fr: Servez sur le riz.
    en: Serve on the rice.
    for_starch: true
