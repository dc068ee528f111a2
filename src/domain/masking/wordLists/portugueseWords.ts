import { WordList } from '../text/WordList';

/** Base forms, irregular forms, and inflections that are also names. */
export const PORTUGUESE_WORDS = new WordList(`
abaixo abalar abandonar abandono aberto abordar aborto abracar abraco abrir abstinencia abusar abusivo abuso
acabar academia acalmar aceitar acertar acesso achar acidente acima acolher acompanhar aconselhar acontecer
acordar acordo acreditar acumular acusar adaptar adequado adesao adiantar adiar admitir adoecer adolescente
adorar adotar adulto advogado afastar afetar afetivo afeto afirmar agenda agendar agir agitar agradar
agradecer agredir agressivo agua aguardar agudo aguentar ai ajuda ajudar ajustar ajuste alcancar alcool alegre
alegria alem alerta alimentar alimento aliviar alivio alma almocar almoco alta alterar alternativa alto alugar
aluguel aluno amado amanha amante amar amarelo ambiente ambivalente ameaca ameacar americana amigo amizade
amor amoroso amplo analisar analise anamnese andar anel angustia angustiar animal animar animo aniversario
anjo anjos ano anos anotar ansiedade ansioso antecipar anterior antigo apagar apanhar aparecer aparencia
apartamento apatia apego apelido apenas apertar aperto apesar apetite aplicar aplicativo apoiar apoio apontar
aposentadoria aposentar aposta apostar aprender apresentar aprovar aproveitar aproximar area arma armario
arranjar arrepender arrumar arvore asa aspecto assalto assedio assertivo assim assinar assistir associar
assumir assunto assustar atacar ataque atender atento atestado atingir atitude ativar ativo ato atrapalhar
atras atrasar atraso atual atuar audiencia audio aula aumentar aumento ausencia ausente autocobranca
autocritica autocuidado autoestima autolesao automatico automutilacao autonomia autorizar avaliar avancar
avanco aventura aviao avisar aviso avo azul bagunca bairro baixar baixo balada balanca banco banda banheiro
banho bar barra barriga barulho base basico bastante bater bateria bebado bebe beber bebida beijar beijo bela
belas beleza belo beneficio biblioteca bicicleta bilhete birra bloquear bloqueio boa boca bola boleto bolo
bolsa bom boneco bonito botar braco branca branco bravo breve briga brigar brincadeira brincar brinquedo brisa
bronca burro busca buscar cabeca cabelo caber cabo cacador cachorro cadeira caderno cafe cai caio cair caiu
caixa calar cale calma calmo calor cama caminhada caminhao caminhar caminho campo campos cancelar cancer
cansaco cansar cantar canto capaz cara carga cargo carinho carne caro carregado carregar carreira carro carta
cartao carteira casa casal casar casas caso castigo causa causar ceder cedo celular cena central centro cerca
cerebro certeza certo cerveja chamada chamar chance chao chapa chat chatear chato chave chaves checar chefe
chefia chegada chegar cheio cheiro choque chorar choro choroso chuva ciclo cidade cigarro cima cinema cirurgia
citar ciume ciumento clara claro classe cliente clima clinica cobranca cobrar cocaina coelho coerente
cognitivo coisa colaborar colaborativo colega colegio colo colocar combinar comecar comeco comemorar comentar
comentario comer comida companheiro companhia comparar comparecer compartilhar completar completo complicar
comportamental comportar compra comprar compreender compromisso compulsivo computador comum comunicar
concentrar concluir concordar concurso condominio conduta conduzir conectar conferir confessar confianca
confiar confirmar conflito conforme conforto confrontar confundir confuso conhecer conjugal conjunto
consciente conseguir conselho considerar consigo constante construir consulta consultar consultorio consumir
consumo conta contacto contagem contar contato contente conter conteudo contexto continuar contratar contrato
controlar controle convencer convenio conversa conversar convidar convite conviver coordenador copia copo cor
coracao coragem corpo corporal correr corrida corrigir cortar corte cortes costa costumar costume cozinha
cozinhar creche crenca crer crescer crianca criar crise criterio critica criticar cronico cruz cruzeiro
cuidado cuidador cuidar culpa culpar culto cumprir cunhado cura cursinho curso curtir curto custar custo da
dado dai danca dancar dando dano dao dar data decidir declarar dedicar dedo defender defesa deficit definir
dei deitar deixar delegacia demais demanda demitir demonstrar demorar demos dente dentro denunciar depender
depressivo deprimir deram desabafar desafio desamparo desanimar desanimo descansar descanso descartar descer
descobrir desconfiar desconforto descontar descrever desculpa desde desejar desejo desempenho desempregado
desemprego desenhar desenho desenvolver desesperanca desespero desistir desligar desmaiar desmaio desmarcar
despedir despertar destacar desvalor detalhe deu deus devagar dever devolutiva devolver dia diagnostico
dialogo diante diario dias dieta diferente dificil diga digo diminuir dinheiro direito direto diretor dirigir
discurso discutir disparar disponivel disposto disse disseram distancia distante distrair dito divertir divida
dividir divorcio diz dizem dizer dobro doce documento doenca doente doer doi domestico dono dor dorme dormir
dose doutor droga durar durmo duro duvida duvidar educar efeito elaborar eletro elevador elevar elogiar elogio
emagrecer embora emergencia emocional emocionar empatia empregado emprego empresa emprestar emprestimo
empurrar encaminhar encanto encarar encerrar encontrar encontro energia enfermeiro enfim enfrentar engajar
enganar engordar engravidar enjoo enorme ensaiar ensaio ensinar ensino enteado entender enterro entrada entrar
entrega entregar entrevista enviar envolver enxaqueca episodio epoca equilibrio equipe errar erro escada
escala escapar escola escolar escolha escolher esconder escrever escrita escrito escritorio escuro escuta
escutar esforco esgotar espaco especial espelho espera esperanca esperar esporte esposo esquecer esquema
esquerdo esquiva estabelecer estado estagio estavel estilo estimular estimulo estomago estrada estranho
estrategia estrela estressar estresse estrutura estudante estudar estudo etapa eutimico evento evidencia
evitar evoluir exagerar exame exausto excesso excluir exemplo exercicio exigente exigir existir expectativa
experiencia experimentar experimento explicar explodir explorar expor expressar expulsar externo fabrica faca
facil facilitar faco faculdade fadiga fala falar falecer falha falhar falso falta faltar familia familiar fara
faria farmacia fase fato fator favor faxina faz fazenda fazer fe febre fechar feio feira feito feliz feriado
ferias ferida ferir ferramenta ferro festa fez ficar ficha figura fila filho filme fim final finalizar
financeiro firma firme fisico fissura fixo fiz fizemos fizeram flor flores fobia focar foco foge fogo folga
folha fome fone fonte fora forca forcar forma formar formatura formulario fortalecer fortaleza forte foto
fracasso fraco franco frase frente frequentar frequente frescura frio frustrar fuga fugir fumar funcionar
funcionario fundo futebol futuro ganhar ganho garantir garganta garoto garrafa gastar gasto gatilho gato gelo
gemeo genro gente geral gerar gerente gesto gestor ginasio gloria golpe gordo gostar gosto gota graca gradual
grana grande grau gravar gravata grave gravida gravidez gripe gritar grito grupo guarda guardar guerra
guerreiro guia habilidade habito heranca higiene hipotese historia historico homem hora horario horizonte
horrivel hospital hotel houve humilhar humor ia ida idade ideia identificar idoso ignorar igreja igual ilha
imagem imaginar imediato impacto impedir implicar impor importante importar impossivel impulsivo impulso
incapaz incentivar incluir inclusive incomodar incomodo indicar individual indo infancia infantil infarto
informar inicial iniciar inicio injusto inquieto inseguro insistir insonia intenso interessar interesse
interior internar interno interpretar interromper intervalo intimo introduzir intrusivo inutil inveja
inventario inverno investigar ir ira irma irmao irmaos irritar isolar janela jantar jardim jeito joelho jogar
jogo jornada jovem juiz juizo julgar juntar junto justica justificar justo lado lagrima lance lanche lar
largar largo laudo lavar lazer le leal legal lei leia leio leite leitura lembranca lembrar lento ler letra leu
levantar levar leve liberar licao licenca lidar lider ligar limitar limite limpar limpeza limpo linda lindo
linguagem linha lista listar livre livro lixo local logo loja longe longo louca louco lua lugar luta lutar
luto luz machucar maconha madrasta madrinha madrugada mae maes magoa magoar magro maior mal mamae mandar
maneira manejar manejo manha mania mantem mantenho manter manteve mao mapa mapear maquina mar marca marcar
marco marido marinho mata matar materia material materno mato matos matricula mau maximo medicamento medicar
medico medida medio medir meditar medo meio melhor melhora melhorar memoria mencionar menino menor mensagem
mensal mental mente mentir mentira mentor mercado merecer mes mesa mestrado meta metade metafora metodo metro
mexer mina minas minimizar minimo minuto missa misto moco modelo moderado modo moleque momento monitorar
montar monte montes mora morar morder morrer morro morte morto mostrar motivar motivo moto motorista movimento
msg mudanca mudar mudo mulher mundo muro musica namorado namorar namoro nariz narrar nascer nascimento natural
nausea ne necessario negar negativo negociar negocio negro nervoso neto neutro nivel nobre noite noivo nojo
nome nomear nora norma normal normalizar norte nota notar noticia noturno nova novela novidade novo numero
obedecer objetivo objeto obra obrigar obs observar obsessivo ocorrer ocupar odeia odiar odio oferecer oficina
olhar olho ombro onda onibus ontem operar opiniao oportunidade ora orar ordem organizar orgulho orientador
orientar origem oscilar otimo ouco ouvido ouvir pac paciencia paciente padrao padrasto padre padrinho pagar
pagina pai pais paixao palavra palma palmas panico pao papai papel par parada parar parceiro parcial parecer
parede paredes parente parque parte participar partida partir parto passado passagem passar passear passeio
passivo passo passos pasta pastor paterno pato patrao patroa pausa paz pct pcte pe peca peco pede pedido pedir
pedra pegar peito pele pena pendente pensao pensar pequeno perceber perco perda perdao perder perdoar perfeito
perfil pergunta perguntar pericia perigo periodo permanecer permitir perna persistir pertencer perto pesadelo
pesar peso pesquisa pesquisar pessimo pessoa pessoal piada pico piedade pilula pintar pior piora piorar
piscina planejar plano planta plantao pobre pode poder poe policia ponte ponto pontual pontuar por porta
portao porteiro porto pos positivo possa possivel posso postar posto postura pq pra praca praia pratica
praticar prato prazer prazo precisar preco predio preencher preferir preguica prejudicar prejuizo prender
preocupar preparar prescrever presenca presencial presente preservar preso pressa pressao pressionar prestar
pretender preto prevenir previo primo principal prioridade privado pro problema procedimento processar
processo procrastinar procura procurar produzir professor profissional profundo programa programar progresso
proibir projeto promessa prometer pronto prontuario propoe propor propos proposta proprio propus proteger
protetivo protocolo prova provar provavel provocar proximo psicoeducacao psicologo psiquiatra publico pular
pulso punir puxar quadro quarto quase quebrar queda queimar queixa queixar quente quer querer querido questao
questionar questionario quieto quilo quintal quinzenal quis raiva ramo ramos rapaz rapido raro razao reagir
reais real realizar rebaixar recado recaida recair receber receio receita receitar recente recibo reclamar
recomendar reconhecer recordar recorrente recreio recuperar recurso recusar rede reduzir reestruturar refeicao
referir refletir reforcar reforco reforma registo registrar registro regra regular rei reis rejeitar
relacionar relatar relato relatorio relaxar relogio remarcar remedio render repente repetir repouso reprovar
reserva resistencia resistir resolver respeitar respeito respirar responder responsavel resposta ressaca
restaurante resto resultado resumo reta retirar retiro retomar retornar retorno reuniao revelar rever revisar
rezar ri rico rigido rio rios rir risco riso ritmo ritual riu rocha roda rolar romper rosa rosas rosto rota
rotina roubar roupa rua ruim ruminar saber saco sai saida saio sair saiu sala salario salas salto salvar
sangue santo santos satisfeito saudade saudavel saude seco sede segredo seguinte seguir seguranca segurar
seguro sei sem semana semanal semestre senha senhor sensivel sentar sentido sentir separar serena sereno serie
serio serra servico servir sessao sessoes setor severo sexo sexual shopping sigilo significar sigo silencio
simples sinal sincero sindrome sinto sintoma sistema sitio sobe sobrecarga sobrecarregar sobrinho social socio
socorro sofa sofrer sogro sol solicitar solidao soltar solteiro som soma somatico sombra some sonhar sonho
sono sonolencia sorrir sorriso sorte soube sozinho suar subir substancia sucesso sudorese suficiente sufocar
sugerir sugiro suicida suicidio sujo sul sumir suor superar superior supermercado supervisor suportar suporte
surgir surpresa surto suspeita suspender sustentar susto ta tabela tamanho taquicardia tarde tarefa tava tb
tbm teatro tecnica tela telefonar telefone telemovel tema temer tempo temporada tender tenha tenho tenso
tentar tentativa ter terapeuta terapia terminar termino terra terror tese testar teste teto teve texto time
timido tinha tio tipico tipo tirar tiro tive tiveram to tocar tolerar tom tomar tontura topar toque tornar
torno torre torres total toxico trabalhar trabalho traco trago trair trancar tranquilo transferir transito
transporte transtorno tratar trauma travar traz trazer treinar treino trem tremer tremor triagem triste
tristeza troca trocar trouxe tubarao turma turno ultimo unha unico unir urgencia urgente usar uso util
utilizar vaca vaga vai vale valente valer validar valor valorizar vamos vao vazio vc ve veio vejo vela velho
velorio vem vencer venda vender ver verao verbal verbalizar verdade verde vergonha verificar vermelho
vestibular vestir vez vezes vi via viagem viajar vicio vida video videogame vieram vigiar vila vimos vinculo
vindo vinho violencia violento vir virar virtual visita visitar vista visto vital vitima vitoria viu viuvo
viver vivo vizinho voar volta voltar vomitar vomito vontade voo vou vovo voz vulneravel xingar zap zona
`);
